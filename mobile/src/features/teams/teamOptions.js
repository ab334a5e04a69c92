export const toTeamOption = ({ id, name, color }) => ({ value: id, label: name, dotColor: color });
