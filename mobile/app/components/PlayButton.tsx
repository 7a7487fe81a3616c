import type { Find } from '@fernlark/mobile/app/datatypes/find';
import { useFeedback } from '@fernlark/mobile/app/hooks/useFeedback';
import { usePlaybackStatus, useStopPlaybackOnBlur } from '@fernlark/mobile/app/hooks/usePlayback';
import { useServices } from '@fernlark/mobile/app/hooks/useServices';
import type { TimeSpan } from '@fernlark/mobile/app/services/playbackService';
import { LAYOUT } from '@fernlark/mobile/app/theme';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

export function PlayButton({ find, span, size = 36 }: { find: Find; span?: TimeSpan; size?: number }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const { showMessage } = useFeedback();
  const status = usePlaybackStatus(find.id);
  useStopPlaybackOnBlur();

  useEffect(() => {
    if (status === 'failed') showMessage(t('playback.failed'));
  }, [status, showMessage, t]);

  const action = status === 'playing' ? 'pause' : 'play';
  return (
    <Touchable
      aria-label={t(`playback.${action}`)}
      onPress={() => playback.togglePlayback(find, span)}
      style={LAYOUT.centred}
    >
      <IconDisc icon={action} color="action" size={size} />
    </Touchable>
  );
}
