import { useState } from 'react';
import { Keyboard } from 'react-native';
import { buildRow, findBlankRowIndex, removeRow, updateRow } from './formValues';

/**
 * The state shared by the game rows and the pad. `cursor` is the `{index, field}` of the box that
 * takes the next input. Its index is -1 once every game is filled.
 */
export const useScoreEntry = (rows, onChange) => {
  const [isTyping, setIsTyping] = useState(false);
  const [selectedBox, selectBox] = useState(null);
  const cursor = selectedBox ?? { index: findBlankRowIndex(rows), field: isTyping ? 'a' : 'b' };

  // Keyboard.dismiss blurs the box, so that the next tap on it is a new focus event.
  const resetCursor = () => {
    Keyboard.dismiss();
    selectBox(null);
  };

  return {
    cursor,
    isTyping,
    selectBox,
    toggleTyping: () => {
      Keyboard.dismiss();
      if (isTyping) selectBox(null);
      setIsTyping(!isTyping);
    },
    typePoints: ({ index, field }, text) => onChange(updateRow(rows, index, { [field]: text })),
    enterLoserPoints: (points) => {
      onChange(updateRow(rows, cursor.index, buildRow(cursor.field, points)));
      resetCursor();
    },
    removeGame: (index) => {
      onChange(removeRow(rows, index));
      resetCursor();
    },
  };
};
