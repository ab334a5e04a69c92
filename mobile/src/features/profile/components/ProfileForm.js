import { profileSchema } from '@takkyu/core/profile/schemas.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import ToggleRow from '../../../components/ToggleRow';
import { useMe, useSaveProfile } from '../queries';
import PhotoInput from './PhotoInput';
import PlayStyleInput from './PlayStyleInput';
import RegionInput from './RegionInput';

const formSchema = profileSchema.omit(['language']);

const ProfileForm = ({ header, submitLabel, intro, onSaved }) => {
  const { t } = useTranslation();
  const me = useMe().data;
  const saveProfile = useSaveProfile();

  const getPhotoChange = () => {
    const photo = form.getValues('photo');
    const isRemoved = photo === null && me.photoUrl !== null;
    return photo?.file || isRemoved ? photo : undefined;
  };

  const form = useAppForm({
    schema: formSchema,
    defaultValues: { ...me, photo: me.photoUrl && { photoUrl: me.photoUrl } },
    onSubmit: (changes) => saveProfile.mutateAsync({ ...changes, photo: getPhotoChange() }),
    onSuccess: onSaved,
  });
  const displayName = useWatch({ control: form.control, name: 'displayName' });

  return (
    <FormScreen form={form} header={header} submitLabel={submitLabel}>
      {intro}
      <Field
        form={form}
        name="displayName"
        label={t('profile.displayName')}
        hint={t('profile.displayNameHint')}
        autoComplete="name"
      />
      <Field form={form} name="photo" as={PhotoInput} displayName={displayName} />
      <Field form={form} name="playStyle" as={PlayStyleInput} />
      <Field form={form} name="racket" label={t('profile.racket')} />
      <Field form={form} name="rubber" label={t('profile.rubber')} />
      <Field form={form} name="region" as={RegionInput} />
      <Field
        form={form}
        name="regionDetail"
        label={t('profile.regionDetail')}
        hint={t('profile.regionDetailHint')}
      />
      <Card>
        <Field
          form={form}
          name="discoverable"
          as={ToggleRow}
          label={t('profile.discoverable')}
          hint={t('profile.discoverableHint')}
        />
      </Card>
    </FormScreen>
  );
};

export default ProfileForm;
