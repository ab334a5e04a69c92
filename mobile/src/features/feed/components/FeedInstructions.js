import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import { useFeedback } from '../../../components/FeedbackProvider';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import SectionLabel from '../../../components/SectionLabel';
import { useDevice } from '../../../services/context';

const CALENDAR_VENDORS = ['apple', 'google'];

const FeedInstructions = ({ url }) => {
  const { t } = useTranslation();
  const device = useDevice();
  const { showError } = useFeedback();
  const openAppleCalendar = () =>
    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(showError);

  return (
    <>
      <Card>
        <Column gap="md">
          <SectionLabel>{t('feed.link')}</SectionLabel>
          <AppText selectable variant="label" color="accentText" scaling="compact">
            {url}
          </AppText>
          <AppText variant="detail" color="secondary">
            {t('feed.privacy')}
          </AppText>
          <Button
            icon="share-variant"
            label={t('feed.share')}
            onPress={() => device.shareText(url).catch(showError)}
          />
          {Platform.OS === 'ios' && (
            <Button
              variant="secondary"
              icon="calendar-plus"
              label={t('feed.addToApple')}
              onPress={openAppleCalendar}
            />
          )}
        </Column>
      </Card>
      {CALENDAR_VENDORS.map((vendor) => (
        <ListRow
          key={vendor}
          leading={<IconDisc icon={vendor} />}
          title={t(`feed.vendors.${vendor}.title`)}
          subtitle={t(`feed.vendors.${vendor}.steps`)}
        />
      ))}
      <AppText variant="detail" color="secondary">
        {t('feed.delay')}
      </AppText>
    </>
  );
};

export default FeedInstructions;
