import { LAYOUT, RADIUS, SPACING, useAppTheme } from '@fernlark/mobile/app/theme';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.divider }]}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <View
            style={[
              LAYOUT.centred,
              styles.thumb,
              option.value === value && { backgroundColor: colors.surface },
            ]}
          >
            <AppText
              variant={option.value === value ? 'label' : 'body'}
              color={option.value === value ? 'action' : 'text'}
              isCentred
            >
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.button },
  segment: { flexGrow: 1, minWidth: '50%', padding: 3 },
  thumb: { flexGrow: 1, paddingHorizontal: SPACING.sm, borderRadius: RADIUS.button - 3 },
});
