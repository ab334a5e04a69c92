import { useNavigation } from '@react-navigation/native';
import { ROLES } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import RadioGroup from '../../../components/RadioGroup';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import SettingsRow from '../../../components/SettingsRow';
import Sheet from '../../../components/Sheet';
import { useAccount } from '../../../services/context';
import { useMembers } from '../queries';

/** `actions` comes from `useMemberActions` in the screen, which outlives this sheet. */
const MemberSheet = ({ teamId, member, actions, onOpenProfile, onClose }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const navigation = useNavigation();
  const canLinkAccount = useMembers(teamId).data?.some(({ hasAccount }) => !hasAccount);
  const options = ROLES.map((value) => ({
    value,
    label: t(`teams.roles.${value}`),
    hint: t(`teams.roleHints.${value}`),
  }));

  const selectRole = (role) => {
    onClose();
    if (role !== member.role) actions.changeRole(member, role);
  };

  const openProfile = () => {
    onClose();
    onOpenProfile(member);
  };

  const openScreen = (routeName) => {
    onClose();
    navigation.navigate(routeName, {
      teamId,
      userId: member.userId,
      displayName: member.displayName,
    });
  };

  const removeMember = () => {
    onClose();
    actions.removeMember(member);
  };

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <ScrollBody>
        <Button variant="secondary" label={t('profile.view')} onPress={openProfile} />
        {member.hasAccount ? (
          <>
            <SectionLabel>{t('teams.role')}</SectionLabel>
            <RadioGroup
              label={t('teams.role')}
              options={options}
              value={member.role}
              onChange={selectRole}
            />
            {canLinkAccount && (
              <SettingsRow
                icon="link-variant"
                title={t('roster.link.fromAccount.title')}
                subtitle={t('roster.link.fromAccount.hint')}
                onPress={() => openScreen('LinkMember')}
              />
            )}
          </>
        ) : (
          <Column>
            <SettingsRow
              icon="link-variant"
              title={t('roster.link.title')}
              subtitle={t('roster.link.hint')}
              onPress={() => openScreen('LinkMember')}
            />
            <SettingsRow
              icon="pencil"
              title={t('roster.rename')}
              onPress={() => openScreen('RenameMember')}
            />
          </Column>
        )}
        {member.userId !== userId && (
          <Button variant="dangerText" label={t('teams.remove.label')} onPress={removeMember} />
        )}
      </ScrollBody>
    </Sheet>
  );
};

export default MemberSheet;
