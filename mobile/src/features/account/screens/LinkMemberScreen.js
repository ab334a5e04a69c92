import { toLocalDay } from '@takkyu/core/common/dates.js';
import { foldName } from '@takkyu/core/common/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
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

/** Returns the account holders: those named `displayName` first, and then the newest. */
const listCandidates = (members, displayName) => {
  const hasSameName = (member) => foldName(member.displayName) === foldName(displayName);
  const accountHolders = members.filter(({ hasAccount }) => hasAccount).reverse();
  return [
    ...accountHolders.filter(hasSameName),
    ...accountHolders.filter((member) => !hasSameName(member)),
  ];
};

const LinkMemberScreen = ({ navigation, route }) => {
  const { teamId, userId, displayName } = route.params;
  const { t } = useTranslation();
  const { formatDay, formatError } = useFormat();
  const { confirmAction, showToast } = useFeedback();
  const membersQuery = useMembers(teamId);
  const linkMember = useLinkMember();
  const [selectedAccount, setSelectedAccount] = useState(null);
  const isSelectionRefused =
    linkMember.isError && linkMember.variables.accountUserId === selectedAccount.userId;

  const confirmLink = async () => {
    const names = { name: displayName, accountName: selectedAccount.displayName };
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
    linkMember.mutate({ teamId, userId, accountUserId: selectedAccount.userId }, { onSuccess });
  };

  const formatLinkError = ({ code, details }) =>
    formatError({ code, details: { ...details, date: details?.date && formatDay(details.date) } });

  const renderCandidate = ({ item: member }) => (
    <RadioRow
      leading={<Avatar name={member.displayName} photoUrl={member.photoUrl} />}
      title={member.displayName}
      subtitle={t('roster.link.joined', { date: formatDay(toLocalDay(member.joinedAt)) })}
      selected={member.userId === selectedAccount?.userId}
      onPress={() => setSelectedAccount(member)}
    />
  );

  const footer = (
    <Footer offlineMessage={t('common.offlineForm')}>
      <ErrorText
        message={isSelectionRefused && formatLinkError(linkMember.error)}
        scaling="compact"
      />
      <Button
        label={t('roster.link.submit')}
        disabled={!selectedAccount}
        busy={linkMember.isPending}
        onPress={confirmLink}
      />
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <Header title={t('roster.link.title')} subtitle={displayName} />
      <QueryList
        query={membersQuery}
        items={listCandidates(membersQuery.data ?? [], displayName)}
        keyExtractor={(member) => member.userId}
        renderItem={renderCandidate}
        ListHeaderComponent={
          membersQuery.data && <AppText>{t('roster.link.message', { name: displayName })}</AppText>
        }
        ListFooterComponent={
          membersQuery.data && <AppText color="secondary">{t('roster.link.notListedHint')}</AppText>
        }
      />
    </Screen>
  );
};

export default LinkMemberScreen;
