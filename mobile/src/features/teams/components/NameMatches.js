import { useNavigation } from '@react-navigation/native';
import { listNameMatches } from '@takkyu/core/teams/names.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import SettingsRow from '../../../components/SettingsRow';
import { useMembers } from '../queries';

/** The accounts that are named like a member without an account, each leading to the link screen. */
const NameMatches = ({ teamId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const matches = listNameMatches(useMembers(teamId).data ?? []);
  if (matches.length === 0) return null;

  const openLinkScreen = ({ userId, displayName }, account) =>
    navigation.navigate('LinkMember', {
      teamId,
      userId,
      displayName,
      suggestedUserId: account.userId,
    });

  return (
    <Card highlighted>
      <AppText role="heading" variant="label" color="accentText">
        {t('roster.nameMatches.title')}
      </AppText>
      {matches.map(({ member, account }) => (
        <SettingsRow
          key={account.userId}
          icon="link-variant"
          title={member.displayName}
          subtitle={t('roster.nameMatches.account', { accountName: account.displayName })}
          onPress={() => openLinkScreen(member, account)}
        />
      ))}
      <AppText variant="detail" color="secondary">
        {t('roster.nameMatches.hint')}
      </AppText>
    </Card>
  );
};

export default NameMatches;
