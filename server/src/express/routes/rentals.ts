import * as admin from '../../controllers/admin-stations.ts';
import * as rentals from '../../controllers/rentals.ts';
import * as counter from '../../controllers/staff-rentals.ts';
import * as store from '../../controllers/staff-station.ts';
import * as stations from '../../controllers/stations.ts';
import type { Routes } from '../endpoints.ts';

export const rentalsRoutes: Routes = {
  'get /stations': stations.listStations,
  'get /stations/:id': stations.showStation,
  'get /stations/:id/offer': stations.showOffer,

  'post /rentals': rentals.createRental,
  'get /rentals/:id': rentals.showRental,
  'post /rentals/:id/cancel': rentals.cancelRental,
  'post /bookings': rentals.createBooking,
  'get /bookings/:id': rentals.showBooking,
  'post /bookings/:id/cancel': rentals.cancelBooking,
  'get /me/bookings': rentals.listBookings,
  'get /me/bookings/current': rentals.listCurrentBookings,

  'post /staff/rentals/check': counter.checkRental,
  'post /staff/rentals/:id/pick-up': counter.pickUpRental,
  'post /staff/rentals/:id/return': counter.returnRental,
  'post /staff/rentals/:id/return-without-code': counter.returnWithoutCode,
  'post /staff/rentals/:id/swap': counter.swapRentalSize,
  'post /staff/rentals/:id/cancel': counter.cancelForTheStore,
  'post /staff/rentals/:id/write-off': counter.writeOffRental,
  'get /staff/today': store.showToday,
  'get /staff/log': store.showLog,
  'put /staff/stock': store.changePairs,
  'put /staff/closed-days/:day': store.closeForDay,
  'delete /staff/closed-days/:day': store.reopenForDay,

  'get /admin/stations': admin.listAllStations,
  'post /admin/stations': admin.createStation,
  'get /admin/stations/:id': admin.showStationAndStaff,
  'patch /admin/stations/:id': admin.updateStation,
  'get /admin/stations/:id/log': admin.showStationLog,
  'put /admin/staff': admin.assignStaff,
};
