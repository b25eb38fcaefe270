import * as accountDeletion from '../controllers/account-deletion.ts';
import * as adminStations from '../controllers/admin-stations.ts';
import * as adminUsers from '../controllers/admin-users.ts';
import * as appLinks from '../controllers/app-links.ts';
import * as auth from '../controllers/auth.ts';
import * as bodyEntries from '../controllers/body-entries.ts';
import * as courseFeedback from '../controllers/course-feedback.ts';
import * as courseGpx from '../controllers/course-gpx.ts';
import * as courseLists from '../controllers/course-lists.ts';
import * as courses from '../controllers/courses.ts';
import * as crews from '../controllers/crews.ts';
import * as feed from '../controllers/feed.ts';
import * as fitness from '../controllers/fitness.ts';
import * as flashRuns from '../controllers/flash-runs.ts';
import * as me from '../controllers/me.ts';
import * as media from '../controllers/media.ts';
import * as notifications from '../controllers/notifications.ts';
import * as paths from '../controllers/paths.ts';
import * as rentals from '../controllers/rentals.ts';
import * as runs from '../controllers/runs.ts';
import * as share from '../controllers/share.ts';
import * as spots from '../controllers/spots.ts';
import * as staffRentals from '../controllers/staff-rentals.ts';
import * as staffStation from '../controllers/staff-station.ts';
import * as stations from '../controllers/stations.ts';
import * as status from '../controllers/status.ts';
import * as watches from '../controllers/watches.ts';
import { acceptJson, MB } from './bodies.ts';
import type { Routes } from './endpoints.ts';

export const routing: Routes = {
  'get /health': status.getHealth,
  'get /config': status.getConfig,
  'post /auth/email': auth.signInWithEmail,
  'post /auth/nonce': auth.createNonce,
  'post /auth/oauth': auth.signInWithProvider,
  'post /auth/sign-out': auth.signOut,
  'get /me': me.getMe,
  'patch /me': me.updateMe,
  'put /me/password': me.updatePassword,
  'get /notifications': notifications.getNotifications,
  'get /notifications/stream': notifications.streamNotifications,
  'get /admin/users': adminUsers.findAccount,
  'get /admin/users/:id': adminUsers.getAccount,
  'post /admin/users/:id/reset-password': adminUsers.resetAccountPassword,
  'put /admin/users/:id/suspension': adminUsers.suspendAccount,
  'delete /admin/users/:id/suspension': adminUsers.restoreAccount,
  'post /admin/users/:id/void-xp': adminUsers.voidAccountXp,

  'post /routes/snap': acceptJson(MB / 4, paths.snapRoute),
  'post /routes/loops': paths.suggestLoops,
  'post /routes/describe': acceptJson(5 * MB, paths.describeRoute),
  'get /paths': paths.getCoverage,
  'get /paths/tiles/:z/:x/:y': paths.getTile,

  'get /courses': courseLists.getCourses,
  'post /courses': courses.postCourse,
  'get /courses/search': courseLists.getCourseSearch,
  'post /courses/gpx': courseGpx.postCourseGpx,
  'get /courses/:id': courses.getCourse,
  'patch /courses/:id': courses.patchCourse,
  'delete /courses/:id': courses.removeCourse,
  'get /courses/:id/gpx': courseGpx.getCourseGpx,
  'put /courses/:id/save': courseLists.putSave,
  'delete /courses/:id/save': courseLists.removeSave,
  'put /courses/:id/rating': courseFeedback.putRating,
  'put /courses/:id/secret-link': courses.putSecretLink,
  'delete /courses/:id/secret-link': courses.removeSecretLink,
  'post /courses/:courseId/copy': courses.postCourseCopy,
  'post /courses/:courseId/reports': courseFeedback.postReport,
  'get /me/courses': courseLists.getMyCourses,
  'get /me/saved-courses': courseLists.getSavedCourses,

  'get /c/:id': share.getSharePage,
  'get /c/:id/preview.png': share.getSharePreview,
  'get /.well-known/apple-app-site-association': appLinks.getAppleAssociation,
  'get /.well-known/assetlinks.json': appLinks.getAndroidAssociation,

  'get /spots': spots.getSpots,
  'post /spots': spots.postSpot,
  'delete /spots/:id': spots.removeSpot,
  'get /me/spots': spots.getMySpots,

  'get /admin/reports': courseFeedback.getReports,
  'delete /admin/reports/:id': courseFeedback.removeReport,
  'post /admin/courses/:id/hide': courseFeedback.hideCourse,
  'post /admin/courses/:id/unhide': courseFeedback.unhideCourse,

  // Room for 24 hours of points with every digit written out.
  'post /runs': acceptJson(16 * MB, runs.createRun),
  'get /runs/:id': runs.getRun,
  'get /runs/:id/gpx': runs.getRunGpx,
  'delete /runs/:id': runs.removeRun,
  'get /me/runs': runs.getMyRuns,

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

  'post /staff/rentals/check': staffRentals.checkRental,
  'post /staff/rentals/:id/pick-up': staffRentals.pickUpRental,
  'post /staff/rentals/:id/return': staffRentals.returnRental,
  'post /staff/rentals/:id/return-without-code': staffRentals.returnWithoutCode,
  'post /staff/rentals/:id/swap': staffRentals.swapRentalSize,
  'post /staff/rentals/:id/cancel': staffRentals.cancelForTheStore,
  'post /staff/rentals/:id/write-off': staffRentals.writeOffRental,
  'get /staff/today': staffStation.showToday,
  'get /staff/log': staffStation.showLog,
  'put /staff/stock': staffStation.changePairs,
  'put /staff/closed-days/:day': staffStation.closeForDay,
  'delete /staff/closed-days/:day': staffStation.reopenForDay,

  'get /admin/stations': adminStations.listAllStations,
  'post /admin/stations': adminStations.createStation,
  'get /admin/stations/:id': adminStations.showStationAndStaff,
  'patch /admin/stations/:id': adminStations.updateStation,
  'get /admin/stations/:id/log': adminStations.showStationLog,
  'put /admin/staff': adminStations.assignStaff,

  'get /me/crews': crews.getMyCrews,
  'get /crews': crews.getCrews,
  'post /crews': crews.postCrew,
  'get /crews/:crewId': crews.getOneCrew,
  'post /crews/:crewId/join': crews.postCrewJoin,
  'post /crews/:crewId/leave': crews.postCrewLeave,
  'get /crews/:crewId/members': crews.getMembers,
  'post /crews/:crewId/members/:userId/approve': crews.postMemberApproval,
  'delete /crews/:crewId/members/:userId': crews.deleteMember,
  'get /crews/:crewId/ranking': crews.getRanking,

  'get /crews/:crewId/posts': feed.getPosts,
  'post /crews/:crewId/posts': feed.postPost,
  'get /posts/:id': feed.getOnePost,
  'delete /posts/:id': feed.deleteOnePost,
  'get /posts/:postId/comments': feed.getComments,
  'post /posts/:postId/comments': feed.postComment,
  'delete /comments/:id': feed.deleteOneComment,
  'post /media': media.postMedia,
  'get /media/:key': media.getMedia,

  'get /crews/:crewId/flash-runs': flashRuns.getFlashRuns,
  'post /flash-runs': flashRuns.postFlashRun,
  'get /flash-runs/:id': flashRuns.getOneFlashRun,
  'post /flash-runs/:id/join': flashRuns.postFlashRunJoin,
  'post /flash-runs/:id/leave': flashRuns.postFlashRunLeave,
  'post /flash-runs/:id/cancel': flashRuns.postFlashRunCancel,

  'delete /me': accountDeletion.deleteMe,
  'get /me/fitness': fitness.getFitness,
  'get /me/body-entries': bodyEntries.listBodyEntries,
  'post /body-entries': bodyEntries.createBodyEntry,
  'delete /body-entries/:id': bodyEntries.deleteBodyEntry,

  'post /watch-pairings': watches.createPairing,
  'get /watch-pairings/current': watches.getPairing,
  'post /me/watches': watches.createWatch,
  'get /me/watches': watches.getWatches,
  'delete /me/watches/:id': watches.deleteWatch,
};
