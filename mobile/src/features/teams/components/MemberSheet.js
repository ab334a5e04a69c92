import { ROLES } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import RadioGroup from '../../../components/RadioGroup';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import Sheet from '../../../components/Sheet';
import { useAccount } from '../../../services/context';

/** `actions` comes from `useMemberActions` in the screen, which outlives this sheet. */
const MemberSheet = ({ member, actions, onOpenProfile, onClose }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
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

  const removeMember = () => {
    onClose();
    actions.removeMember(member);
  };

  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <ScrollBody>
        <Button
          variant="secondary"
          icon="account-outline"
          label={t('profile.view')}
          onPress={openProfile}
        />
        <SectionLabel>{t('teams.role')}</SectionLabel>
        <RadioGroup
          label={t('teams.role')}
          options={options}
          value={member.role}
          onChange={selectRole}
        />
        {member.userId !== userId && (
          <Button
            variant="dangerText"
            icon="account-remove-outline"
            label={t('teams.remove.label')}
            onPress={removeMember}
          />
        )}
      </ScrollBody>
    </Sheet>
  );
};

export default MemberSheet;
