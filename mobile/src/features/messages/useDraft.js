import { useStore } from 'react-redux';
import { draftChanged, selectDraft } from './messagesSlice';

/** Reads the store directly, so that a second tap before the next render sees the first one's change. */
export const useDraft = (playerId) => {
  const store = useStore();
  const getText = () => selectDraft(store.getState(), playerId);
  const setText = (text) => store.dispatch(draftChanged({ playerId, text }));
  return {
    getText,
    setText,
    /** Puts an unsent `text` back, before anything typed since. */
    restoreText: (text) => setText([text, getText()].filter(Boolean).join('\n')),
  };
};
