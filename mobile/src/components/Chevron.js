import Icon from './Icon';

/** Marks a row or a card that opens something. */
const Chevron = ({ color = 'secondary' }) => <Icon name="chevron-right" size={20} color={color} />;

export default Chevron;
