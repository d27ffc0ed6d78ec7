import { endpoints } from '@pgc/shared';
import { useEndpoint } from '../../store';

export const useGroup = (id: string) => useEndpoint(endpoints.getGroup, { params: { id } });
