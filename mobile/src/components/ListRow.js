import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import AppText from './AppText';
import Column from './Column';
import Touchable from './Touchable';

/** With `onPress`, the whole row is one button and `trailing` must not be a control. */
const ListRow = ({ leading, title, titleColor, subtitle, trailing, style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {leading}
      <Column fill>
        <AppText variant="strong" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
});

export default ListRow;
