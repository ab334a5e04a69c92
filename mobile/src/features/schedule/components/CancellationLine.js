import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { useScheduleLabels } from '../useScheduleLabels';

const CancellationLine = ({ event }) => (
  <Row>
    <Icon name="cancel" size={18} color="bad" />
    <AppText variant="label" color="bad">
      {useScheduleLabels().formatCancellation(event)}
    </AppText>
  </Row>
);

export default CancellationLine;
