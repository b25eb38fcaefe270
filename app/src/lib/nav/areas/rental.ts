import { UpcomingScene } from '~/views/scenes/upcoming';
import type { Area } from '../area';

export type RentalRoutes = {
  Stations: undefined;
  StationDetail: { id: string };
  MyRentals: undefined;
  StaffCheck: undefined;
};

export const rentalArea: Area<RentalRoutes> = {
  screens: {
    Stations: {
      scene: UpcomingScene,
      title: t => t('Stations'),
      path: 'stations',
    },
    StationDetail: {
      scene: UpcomingScene,
      title: t => t('Station'),
      path: 'stations/:id',
    },
    MyRentals: {
      scene: UpcomingScene,
      title: t => t('My rentals'),
      path: 'me/rentals',
    },
    StaffCheck: {
      scene: UpcomingScene,
      title: t => t('Staff check'),
      path: 'staff',
    },
  },
};
