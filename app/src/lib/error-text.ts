import { i18n } from './i18n';
import { ApiError } from './react-query/api-error';

/** What to tell the user about a failure. Other languages translate a refusal by its `error.<code>`. */
export function errorText(error: unknown): string {
  const { t } = i18n;
  if (!(error instanceof ApiError))
    return t('Something went wrong. Try again.');
  if (i18n.exists(error.message)) return t(error.message);
  if (i18n.exists(`error.${error.code}`))
    return t(`error.${error.code}`, { replace: error.details });
  return error.message;
}
