import { toLocalDay } from '@takkyu/core/common/dates.js';
import { foldName } from '@takkyu/core/common/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import ErrorText from '../../../components/ErrorText';
import { useFeedback } from '../../../components/FeedbackProvider';
import Footer from '../../../components/Footer';
import Header from '../../../components/Header';
import QueryList from '../../../components/QueryList';
import RadioRow from '../../../components/RadioRow';
import Screen from '../../../components/Screen';
import { useFormat } from '../../../i18n/useFormat';
import { useMembers } from '../../teams/queries';
import { useLinkMember } from '../queries';

/** Returns the members that `subject` can be linked to: the same name first, and then the newest. */
const listCandidates = (members, subject) => {
  const hasSameName = (member) => foldName(member.displayName) === foldName(subject.displayName);
  const candidates = members
    .filter(({ hasAccount }) => hasAccount !== subject.hasAccount)
    .reverse();
  return [
    ...candidates.filter(hasSameName),
    ...candidates.filter((member) => !hasSameName(member)),
  ];
};

/** `userId` is a member with or without an account. `suggestedUserId` preselects the other side. */
const LinkMemberScreen = ({ navigation, route }) => {
  const { teamId, userId, displayName, suggestedUserId } = route.params;
  const { t } = useTranslation();
  const { formatDay, formatError } = useFormat();
  const { confirmAction, showToast } = useFeedback();
  const membersQuery = useMembers(teamId);
  const linkMember = useLinkMember();
  const [selectedUserId, setSelectedUserId] = useState(suggestedUserId);
  const subject = membersQuery.data?.find((member) => member.userId === userId);
  const candidates = subject ? listCandidates(membersQuery.data, subject) : [];
  const hasCandidates = candidates.length > 0;
  const selection = candidates.find((member) => member.userId === selectedUserId);
  const isSelectionRefused =
    linkMember.isError &&
    [linkMember.variables.userId, linkMember.variables.accountUserId].includes(selectedUserId);

  const texts = subject?.hasAccount
    ? {
        title: t('roster.link.fromAccount.title'),
        message: t('roster.link.fromAccount.message', { name: displayName }),
        hint: t('roster.link.fromAccount.listHint'),
      }
    : {
        title: t('roster.link.title'),
        message: t('roster.link.message', { name: displayName }),
        hint: t('roster.link.notListedHint'),
      };

  const confirmLink = async () => {
    const [member, account] = subject.hasAccount ? [selection, subject] : [subject, selection];
    const names = { name: member.displayName, accountName: account.displayName };
    const isConfirmed = await confirmAction({
      title: t('roster.link.confirmTitle', names),
      message: t('roster.link.confirmMessage', names),
      confirmLabel: t('roster.link.confirm'),
    });
    if (!isConfirmed) return;
    const onSuccess = () => {
      navigation.goBack();
      showToast(t('roster.link.done', names));
    };
    linkMember.mutate(
      { teamId, userId: member.userId, accountUserId: account.userId },
      { onSuccess },
    );
  };

  const formatLinkError = ({ code, details }) =>
    formatError({ code, details: { ...details, date: details?.date && formatDay(details.date) } });

  const renderCandidate = ({ item: member }) => (
    <RadioRow
      leading={<Avatar name={member.displayName} photoUrl={member.photoUrl} />}
      title={member.displayName}
      subtitle={
        member.hasAccount
          ? t('roster.link.joined', { date: formatDay(toLocalDay(member.joinedAt)) })
          : t('roster.noAccount')
      }
      selected={member.userId === selectedUserId}
      onPress={() => setSelectedUserId(member.userId)}
    />
  );

  // The list is also empty while a stale cache refetches, and while the screen closes after a link.
  const isListFinal = !membersQuery.isFetching && !linkMember.isPending && !linkMember.isSuccess;
  const emptyState = (
    <EmptyState
      icon="link-variant"
      title={t('roster.link.emptyTitle')}
      message={t('roster.link.emptyMessage')}
    >
      <Button label={t('common.back')} onPress={() => navigation.goBack()} />
    </EmptyState>
  );

  const footer = (
    <Footer offlineMessage={t('common.offlineForm')}>
      <ErrorText
        message={isSelectionRefused && formatLinkError(linkMember.error)}
        scaling="compact"
      />
      <Button
        label={t('roster.link.submit')}
        disabled={!selection}
        busy={linkMember.isPending}
        onPress={confirmLink}
      />
    </Footer>
  );

  return (
    <Screen footer={hasCandidates && footer}>
      <Header title={texts.title} subtitle={displayName} />
      <QueryList
        query={membersQuery}
        items={candidates}
        keyExtractor={(member) => member.userId}
        renderItem={renderCandidate}
        emptyState={isListFinal && emptyState}
        ListHeaderComponent={hasCandidates ? <AppText>{texts.message}</AppText> : null}
        ListFooterComponent={
          hasCandidates ? <AppText color="secondary">{texts.hint}</AppText> : null
        }
      />
    </Screen>
  );
};

export default LinkMemberScreen;
