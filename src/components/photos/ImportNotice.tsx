import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/platform';
import type { ImageTarget, ImportProblem } from '../../store/images';
import { FieldError, Notice } from '../../ui';

/** Why an image was not added. */
export function ImportNotice({
  problem,
  use,
}: {
  problem: ImportProblem | null | undefined;
  use: ImageTarget['use'];
}): ReactElement | null {
  const { t } = useTranslation();
  const { links } = usePlatform().devices;
  switch (problem) {
    case 'denied':
      return (
        <Notice
          tone="warning"
          text={t(`photos.denied.${use}`)}
          action={{
            label: t('app.openSettings'),
            onPress: links.openAppSettings,
          }}
        />
      );
    case 'full':
      return (
        <FieldError
          message={t(
            use === 'evidence'
              ? 'problems.tooManyPhotos'
              : 'problems.tooManyScreenshots',
          )}
        />
      );
    case 'failed':
      return <FieldError message={t('photos.failed')} />;
    default:
      return null;
  }
}
