/** The colours that the app offers for a calendar. Black text is readable on each. */
export const CALENDAR_COLORS = {
  green: '#2FC7A5',
  blue: '#4DA3FF',
  purple: '#B18CFF',
  pink: '#FF7EB0',
  orange: '#FF9440',
  lime: '#9CCC3D',
  cyan: '#4DD4E8',
  brown: '#C9A27E',
};

export const PERSONAL_COLOR = CALENDAR_COLORS.green;
export const TEAM_COLOR = CALENDAR_COLORS.blue;
