import { useQuery } from '@tanstack/react-query';
import { deletePhoto, getMe, updateProfile, uploadPhoto } from '../../api/profile';
import { useApi } from '../../services/context';
import { useApiMutation } from '../../services/useApiMutation';
import { ME_QUERY_KEY } from '../auth/session';

/** Signed-in screens mount only after this has data. */
export const useMe = () => {
  const api = useApi();
  return useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: () => getMe(api),
    meta: { isAffectedBy: ({ area, id }, me) => area === 'profile' && id === me?.id },
  });
};

/** `photo` is a picked photo to upload, null to delete the stored one, or undefined to keep it. */
const saveProfile = async (api, { photo, ...changes }) => {
  if (photo) await uploadPhoto(api, photo.file);
  if (photo === null) await deletePhoto(api);
  return updateProfile(api, changes);
};

export const useSaveProfile = () =>
  useApiMutation(saveProfile, {
    updateCache: (queryClient, me) => queryClient.setQueryData(ME_QUERY_KEY, me),
    getChange: ({ id }) => ({ area: 'profile', id }),
  });
