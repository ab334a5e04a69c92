import { useState } from 'react';

/** Checkbox state by id. An id that the user has not changed follows `isSelectedByDefault(id)`. */
export const useSelection = (isSelectedByDefault) => {
  const [overrides, setOverrides] = useState({});
  return {
    isSelected: (id) => overrides[id] ?? isSelectedByDefault(id),
    setSelected: (ids, isSelected) =>
      setOverrides((current) => ({
        ...current,
        ...Object.fromEntries(ids.map((id) => [id, isSelected])),
      })),
  };
};
