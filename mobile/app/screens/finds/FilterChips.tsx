import { taxonGroupSchema } from '@fernlark/contract';
import { Chip, ChipRow } from '@fernlark/mobile/app/components/Chip';
import { METHOD_ICONS } from '@fernlark/mobile/app/components/Icon';
import { findSchema } from '@fernlark/mobile/app/datatypes/find';
import type { FindFilter } from '@fernlark/mobile/app/datatypes/findFilter';
import { useTranslation } from 'react-i18next';

export function FilterChips({
  filter,
  onChange,
}: {
  filter: FindFilter;
  onChange: (filter: FindFilter) => void;
}) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {findSchema.shape.method.options.map((method) => (
        <Chip
          key={method}
          label={t(`method.${method}`)}
          icon={METHOD_ICONS[method]}
          isSelected={filter.method === method}
          onPress={() => onChange({ ...filter, method: filter.method === method ? null : method })}
        />
      ))}
      {taxonGroupSchema.options.map((taxonGroup) => (
        <Chip
          key={taxonGroup}
          label={t(`taxonGroupPlural.${taxonGroup}`)}
          isSelected={filter.taxonGroup === taxonGroup}
          onPress={() =>
            onChange({ ...filter, taxonGroup: filter.taxonGroup === taxonGroup ? null : taxonGroup })
          }
        />
      ))}
    </ChipRow>
  );
}
