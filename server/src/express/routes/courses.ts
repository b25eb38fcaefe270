import {
  getAndroidAssociation,
  getAppleAssociation,
} from '../../controllers/app-links.ts';
import {
  getReports,
  hideCourse,
  postReport,
  putRating,
  removeReport,
  unhideCourse,
} from '../../controllers/course-feedback.ts';
import { getCourseGpx, postCourseGpx } from '../../controllers/course-gpx.ts';
import {
  getCourses,
  getCourseSearch,
  getMyCourses,
  getSavedCourses,
  putSave,
  removeSave,
} from '../../controllers/course-lists.ts';
import {
  getCourse,
  patchCourse,
  postCourse,
  postCourseCopy,
  putSecretLink,
  removeCourse,
  removeSecretLink,
} from '../../controllers/courses.ts';
import { getSharePage, getSharePreview } from '../../controllers/share.ts';
import {
  getMySpots,
  getSpots,
  postSpot,
  removeSpot,
} from '../../controllers/spots.ts';
import type { Routes } from '../endpoints.ts';

export const coursesRoutes: Routes = {
  'get /courses': getCourses,
  'post /courses': postCourse,
  'get /courses/search': getCourseSearch,
  'post /courses/gpx': postCourseGpx,
  'get /courses/:id': getCourse,
  'patch /courses/:id': patchCourse,
  'delete /courses/:id': removeCourse,
  'get /courses/:id/gpx': getCourseGpx,
  'put /courses/:id/save': putSave,
  'delete /courses/:id/save': removeSave,
  'put /courses/:id/rating': putRating,
  'put /courses/:id/secret-link': putSecretLink,
  'delete /courses/:id/secret-link': removeSecretLink,
  'post /courses/:courseId/copy': postCourseCopy,
  'post /courses/:courseId/reports': postReport,
  'get /me/courses': getMyCourses,
  'get /me/saved-courses': getSavedCourses,

  'get /c/:id': getSharePage,
  'get /c/:id/preview.png': getSharePreview,
  'get /.well-known/apple-app-site-association': getAppleAssociation,
  'get /.well-known/assetlinks.json': getAndroidAssociation,

  'get /spots': getSpots,
  'post /spots': postSpot,
  'delete /spots/:id': removeSpot,
  'get /me/spots': getMySpots,

  'get /admin/reports': getReports,
  'delete /admin/reports/:id': removeReport,
  'post /admin/courses/:id/hide': hideCourse,
  'post /admin/courses/:id/unhide': unhideCourse,
};
