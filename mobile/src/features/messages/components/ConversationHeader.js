import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Column from '../../../components/Column';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import ScrollBody from '../../../components/ScrollBody';
import SettingsRow from '../../../components/SettingsRow';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { useProfileLabels } from '../../profile/useProfileLabels';
import SafetyRows from './SafetyRows';

// In a narrower window, the playing style and the region do not fit on one line.
const SUBTITLE_MIN_WIDTH = 360;

const ConversationHeader = ({ player }) => {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const navigation = useNavigation();
  const { formatProfileSummary } = useProfileLabels();
  const { width } = useWindowDimensions();
  const { textScales } = useTheme();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!player) return <Header title={t('messages.title')} />;

  const name = formatName(player.displayName);
  const hasSubtitle = width / textScales.compact >= SUBTITLE_MIN_WIDTH;
  const closeMenu = () => setIsMenuOpen(false);
  const openProfile = () => {
    closeMenu();
    navigation.navigate('PlayerProfile', { userId: player.id, isFromConversation: true });
  };
  const avatar = (
    <View style={styles.avatar}>
      <Avatar name={name} photoUrl={player.photoUrl} />
    </View>
  );

  return (
    <Header title={name} subtitle={hasSubtitle && formatProfileSummary(player)} leading={avatar}>
      <IconButton
        icon="dots-vertical"
        label={t('messages.menu')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <Sheet title={name} onClose={closeMenu}>
          <ScrollBody>
            <Column>
              <SettingsRow icon="account-outline" title={t('profile.view')} onPress={openProfile} />
              <SafetyRows player={player} onSelect={closeMenu} />
            </Column>
          </ScrollBody>
        </Sheet>
      )}
    </Header>
  );
};

const styles = StyleSheet.create({ avatar: { marginHorizontal: spacing.xs } });

export default ConversationHeader;
