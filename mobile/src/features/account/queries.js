import { toLocalDay } from '@takkyu/core/common/dates.js';
import { deleteAccount, exportAccount, linkMember } from '../../api/account';
import { useDevice, useServices } from '../../services/context';
import { useApiMutation } from '../../services/useApiMutation';
import { useMemberRemoval } from '../teams/queries';

export const useDeleteAccount = () => {
  const { chat } = useServices();
  return useApiMutation(async (api, input) => {
    // The server closes the socket, which would otherwise be handled as an expired session.
    chat.disconnect();
    try {
      await deleteAccount(api, input);
    } catch (error) {
      chat.connect();
      throw error;
    }
  });
};

export const useExportAccount = () => {
  const device = useDevice();
  return useApiMutation(async (api) =>
    device.shareFile({
      fileName: `takkyu-biyori-${toLocalDay(Date.now())}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(await exportAccount(api), null, 2),
    }),
  );
};

export const useLinkMember = () => useMemberRemoval(linkMember);
