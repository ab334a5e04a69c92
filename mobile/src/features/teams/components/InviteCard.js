import { inviteLink, spellInviteCode } from '@takkyu/core/teams/invites.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { useFeedback } from '../../../components/FeedbackProvider';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import { useDevice } from '../../../services/context';
import { createStylesHook } from '../../../theme/theme';
import { fontSizes, radii, spacing } from '../../../theme/tokens';

const QR_CODE_SIZE = 176;

const InviteCard = ({ team: { name, inviteCode, inviteExpiresAt } }) => {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { showError } = useFeedback();
  const device = useDevice();
  const styles = useStyles();
  const code = spellInviteCode(inviteCode);
  const link = inviteLink(inviteCode);
  const date = formatInstant(inviteExpiresAt);

  const shareInvite = () =>
    device.shareText(t('teams.invite.shareText', { name, code, link, date })).catch(showError);

  return (
    <>
      <Card style={styles.card}>
        <SectionLabel centered>{t('teams.invite.code')}</SectionLabel>
        <AppText selectable centered variant="hero" style={styles.code}>
          {code}
        </AppText>
        <AppText variant="detail" color="accentText" centered>
          {t('teams.invite.expires', { date })}
        </AppText>
        <Button icon="share-variant" label={t('teams.invite.share')} onPress={shareInvite} />
      </Card>
      <Card style={styles.card}>
        <View accessible role="img" aria-label={t('teams.invite.qrCode')} style={styles.qrFrame}>
          <QRCode value={link} size={QR_CODE_SIZE} />
        </View>
        <AppText variant="detail" color="secondary" centered>
          {t('teams.invite.qrHint')}
        </AppText>
      </Card>
    </>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingVertical: spacing.lg },
  // The widest code, WWWW-WWWW, fits on one line at a width of 320.
  code: { fontSize: fontSizes.code, lineHeight: 36 },
  qrFrame: {
    alignSelf: 'center',
    padding: spacing.xxl,
    borderRadius: radii.md,
    backgroundColor: colors.qrBackground,
  },
}));

export default InviteCard;
