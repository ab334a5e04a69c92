import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import IconDisc from '../../../components/IconDisc';
import Row from '../../../components/Row';
import { useDevice } from '../../../services/context';

const PHOTO_SIZE = 64;

/** `value` is `{photoUrl}` for the stored photo, `{uri, file}` for a picked one, or null. */
const PhotoInput = ({ displayName, value, onChange }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const [errorMessage, setErrorMessage] = useState(null);

  const choosePhoto = async () => {
    const { status, uri, file } = await device.pickPhoto();
    setErrorMessage(['denied', 'failed'].includes(status) ? t(`profile.photo.${status}`) : null);
    if (status === 'picked') onChange({ uri, file });
  };

  return (
    <Column gap="sm">
      <Row gap="md">
        {value || displayName.trim() ? (
          <Avatar
            name={displayName}
            photoUrl={value?.photoUrl}
            localUri={value?.uri}
            size={PHOTO_SIZE}
          />
        ) : (
          <IconDisc icon="account" color="secondary" size={PHOTO_SIZE} />
        )}
        <Column fill>
          <Button
            small
            variant="secondary"
            icon="image-outline"
            label={t('profile.photo.choose')}
            onPress={choosePhoto}
          />
          {value && (
            <Button
              small
              variant="dangerText"
              label={t('profile.photo.remove')}
              onPress={() => onChange(null)}
            />
          )}
        </Column>
      </Row>
      <ErrorText message={errorMessage} />
    </Column>
  );
};

export default PhotoInput;
