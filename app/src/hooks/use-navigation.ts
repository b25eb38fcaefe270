import {
  useNavigation as useAnyNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Routes } from '~/lib/nav/routes';

export const useNavigation = () =>
  useAnyNavigation<NativeStackNavigationProp<Routes>>();

export const useParams = <Name extends keyof Routes>() =>
  useRoute<RouteProp<Routes, Name>>().params as Routes[Name];
