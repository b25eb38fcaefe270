import type { RentalKind } from '@route-crew/core/rental/rental';
import { RentalBar } from '~/views/components/rental-bar';
import { RentalWatcher } from '~/views/components/rental-watcher';
import { MyRentalsScene } from '~/views/scenes/my-rentals';
import { RentalCardScene } from '~/views/scenes/rental-card';
import { RentalRequestScene } from '~/views/scenes/rental-request';
import { StaffCheckScene } from '~/views/scenes/staff-check';
import { StaffLogScene } from '~/views/scenes/staff-log';
import { StaffStationScene } from '~/views/scenes/staff-station';
import { StationDetailScene } from '~/views/scenes/station-detail';
import { StationsScene } from '~/views/scenes/stations';
import type { Area } from '../area';

export type RentalRoutes = {
  Stations: undefined;
  StationDetail: { id: string };
  RentalRequest: {
    stationId: string;
    sizeMm?: string;
    what?: RentalKind | 'both';
  };
  /** The booking's id. A code is never a parameter, since those go in the address. */
  RentalCard: { id: string };
  MyRentals: undefined;
  StaffCheck: undefined;
  StaffStation: undefined;
  StaffLog: undefined;
};

export const rentalArea: Area<RentalRoutes> = {
  TabBarNotice: RentalBar,
  Watcher: RentalWatcher,
  screens: {
    Stations: {
      scene: StationsScene,
      title: t => t('Stations'),
      path: 'stations',
    },
    StationDetail: {
      scene: StationDetailScene,
      title: t => t('Station'),
      path: 'stations/:id',
    },
    RentalRequest: {
      scene: RentalRequestScene,
      title: t => t('Request rental'),
      path: 'stations/:stationId/request',
      modal: true,
    },
    RentalCard: {
      scene: RentalCardScene,
      title: t => t('Your rental'),
      path: 'rentals/:id',
    },
    MyRentals: {
      scene: MyRentalsScene,
      title: t => t('My rentals'),
      path: 'me/rentals',
    },
    StaffCheck: {
      scene: StaffCheckScene,
      title: t => t('Staff check'),
      path: 'staff',
    },
    StaffStation: {
      scene: StaffStationScene,
      title: t => t('Stock and closed days'),
      path: 'staff/station',
    },
    StaffLog: {
      scene: StaffLogScene,
      title: t => t('Log of changes'),
      path: 'staff/log',
    },
  },
};
