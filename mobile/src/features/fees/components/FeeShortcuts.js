import { useNavigation } from '@react-navigation/native';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import OptionSheet from '../../../components/OptionSheet';
import Row from '../../../components/Row';
import { toTeamOption } from '../../teams/teamOptions';

/** Opens the screen `routeName` for one of `teams`, after asking which if there are several. */
const TeamShortcut = ({ teams, routeName, icon, label }) => {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const openScreen = (teamId) => navigation.navigate(routeName, { teamId });
  return (
    <>
      <Button
        small
        variant="secondary"
        icon={icon}
        label={label}
        onPress={() => (teams.length > 1 ? setIsOpen(true) : openScreen(teams[0].id))}
        style={styles.button}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={teams.map(toTeamOption)}
          onChange={openScreen}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/** A treasurer's screens if the user handles the fees of any of `teams`, and otherwise their own. */
const FeeShortcuts = ({ teams }) => {
  const { t } = useTranslation();
  const managedTeams = teams.filter(({ role }) => handlesFees(role));
  return (
    <Row wrap>
      {managedTeams.length > 0 ? (
        <>
          <TeamShortcut
            teams={managedTeams}
            routeName="Balances"
            icon="account-cash"
            label={t('collection.balances.title')}
          />
          <TeamShortcut
            teams={managedTeams}
            routeName="Books"
            icon="book-open-variant"
            label={t('books.title')}
          />
        </>
      ) : (
        <TeamShortcut
          teams={teams}
          routeName="OwnBalance"
          icon="cash-multiple"
          label={t('collection.member.ownTitle')}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default FeeShortcuts;
