import { useSelector } from 'react-redux';
import { settings, type Settings } from '~/store/settings';

export const useSettings = (): Settings => useSelector(settings.select);
