/** Returns `changes` with `equipment`, the one-text form of racket and rubber, as those fields. */
export const expandEquipment = ({ equipment, ...changes }) => {
  if (equipment === undefined) return changes;
  const [racket, ...rubbers] = equipment.split(' / ');
  return { ...changes, racket, rubber: rubbers.join(' / ') };
};
