import { classifyNames, listNewNames } from '@takkyu/core/teams/names.js';
import { parsePastedRoster } from '@takkyu/core/teams/pastedRoster.js';
import { newMembersSchema } from '@takkyu/core/teams/schemas.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import { useFeedback } from '../../../components/FeedbackProvider';
import FormScreen from '../../../components/form/FormScreen';
import TextBox from '../../../components/form/TextBox';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import { createId } from '../../../utils/ids';
import NameColumnsInput from '../components/NameColumnsInput';
import RosterPreview from '../components/RosterPreview';
import { useAddMembers, useMembers, useTeam } from '../queries';

// Each edit gets a new requestId, since the server ignores one that a timed-out request has used.
const buildRoster = (text, selectedIndexes) => ({
  ...parsePastedRoster(text, selectedIndexes),
  selectedIndexes,
  requestId: createId(),
});

const getColumnsKey = ({ columns }) => columns.map(({ index }) => index).join();

const AddMembersScreen = ({ navigation, route }) => {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const team = useTeam(teamId).data;
  const members = useMembers(teamId).data ?? [];
  const addMembers = useAddMembers();
  const [roster, setRoster] = useState(() => buildRoster(''));
  const newNames = listNewNames(roster.names, members);

  const form = useAppForm({
    schema: newMembersSchema,
    defaultValues: { text: '' },
    toInput: () => ({ id: roster.requestId, names: newNames }),
    onSubmit: (input) => addMembers.mutateAsync({ teamId, ...input }),
    onSuccess: (addedMembers) => {
      navigation.goBack();
      showToast(t('roster.add.done', { count: addedMembers.length }));
    },
  });
  const text = useWatch({ control: form.control, name: 'text' });
  const namesError = form.formState.errors.names;

  const updateRoster = (newText, columnIndexes) => {
    form.setValue('text', newText, { shouldDirty: true });
    form.clearAllErrors();
    setRoster(buildRoster(newText, columnIndexes));
  };

  // Correcting one name keeps the selected columns. Pasting a different table resets them.
  const changeText = (newText) => {
    const hasSameColumns = getColumnsKey(parsePastedRoster(newText)) === getColumnsKey(roster);
    updateRoster(newText, hasSameColumns ? roster.selectedIndexes : undefined);
  };

  return (
    <FormScreen
      form={form}
      header={<Header title={t('roster.add.title')} subtitle={team?.name} />}
      submitLabel={
        newNames.length > 0
          ? t('roster.add.submit', { count: newNames.length })
          : t('roster.add.submitEmpty')
      }
    >
      <TextBox
        label={t('roster.add.names')}
        hint={t('roster.add.namesHint')}
        error={Array.isArray(namesError) ? t('roster.add.invalidNames') : namesError?.message}
        value={text}
        onChange={changeText}
        multiline
        autoCorrect={false}
        autoCapitalize="words"
        style={styles.input}
      />
      {roster.columns.length > 1 && (
        <NameColumnsInput
          columns={roster.columns}
          value={roster.columnIndexes}
          onChange={(columnIndexes) => updateRoster(text, columnIndexes)}
        />
      )}
      {roster.names.length > 0 && <RosterPreview entries={classifyNames(roster.names, members)} />}
      <AppText variant="detail" color="secondary">
        {t('roster.add.message')}
      </AppText>
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  // A long paste scrolls inside the box, so that the preview stays in view.
  input: { height: 140 },
});

export default AddMembersScreen;
