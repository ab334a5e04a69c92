import { renderHook } from '@testing-library/react-native';
import { useEditorScroll } from './useEditorScroll';

const VALID_ROW = { a: '11', b: '7' };
const INVALID_ROW = { a: '11', b: '10' };

const toLayoutEvent = (layout) => ({ nativeEvent: { layout } });

/** Lays out `rows`, each 60 high, at offset 200 in a viewport 260 high. */
const renderEditor = ({ rows = [VALID_ROW], invalidField, isTyping = false }) => {
  const scrollView = { scrollTo: jest.fn(), scrollToEnd: jest.fn() };
  const form = { getFieldState: (name) => ({ invalid: name === invalidField }) };
  const { result, rerender } = renderHook(useEditorScroll, {
    initialProps: { form, rows, isTyping },
  });

  const layOutRows = (nextRows) => {
    rerender({ form, rows: nextRows, isTyping });
    const { onLayout, onRowLayout } = result.current.gamesProps;
    onLayout(toLayoutEvent({ y: 200, height: 60 * nextRows.length }));
    for (const index of nextRows.keys()) onRowLayout(index, toLayoutEvent({ y: 60 * index }));
  };

  result.current.scrollViewProps.ref.current = scrollView;
  result.current.scrollViewProps.onLayout(toLayoutEvent({ height: 260 }));
  layOutRows(rows);
  return { scrollView, layOutRows, revealFirstError: result.current.revealFirstError };
};

test('a new row is scrolled above the pad', () => {
  const { scrollView, layOutRows } = renderEditor({});
  layOutRows([VALID_ROW, VALID_ROW]);
  expect(scrollView.scrollTo.mock.calls).toEqual([[{ y: 68 }]]);
});

test('a new row does not scroll while the keyboard is open', () => {
  const { scrollView, layOutRows } = renderEditor({ isTyping: true });
  layOutRows([VALID_ROW, VALID_ROW]);
  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});

test.each([
  ['a missing player', { invalidField: 'sideB' }, 0],
  ['an error in the games as a whole', { invalidField: 'games' }, 200],
  ['an invalid game', { invalidField: 'games', rows: [VALID_ROW, INVALID_ROW] }, 260],
])('a failed save scrolls to %s', (_description, options, y) => {
  const { scrollView, revealFirstError } = renderEditor(options);
  revealFirstError();
  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y });
});

test('a failed save scrolls to an unavailable event', () => {
  const { scrollView, revealFirstError } = renderEditor({ invalidField: 'eventId' });
  revealFirstError();
  expect(scrollView.scrollToEnd).toHaveBeenCalled();
});
