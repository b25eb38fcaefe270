import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { uploadPhoto } from '~/lib/photos';
import { http } from '~/lib/react-query/api';
import { hasCode } from '~/lib/react-query/api-error';

interface Draft {
  crewId: string;
  text: string;
  photoUris: string[];
  runId?: string;
  courseId?: string;
}

/** Uploads the photos, then posts. A second try goes on from the photo that failed. */
export function useSendPost() {
  const [id] = useState(randomUUID);
  const [keysByUri] = useState(() => new Map<string, string>());
  return useMutation({
    async mutationFn({ crewId, photoUris, ...post }: Draft) {
      const photoKeys = [];
      for (const uri of photoUris) {
        const key = keysByUri.get(uri) ?? (await uploadPhoto(uri));
        keysByUri.set(uri, key);
        photoKeys.push(key);
      }
      const { data } = await http.POST('/crews/{crewId}/posts', {
        params: { path: { crewId } },
        body: { id, photoKeys, ...post },
      });
      return data!;
    },
    onError(error) {
      // The server keeps an unused upload for a day.
      if (hasCode(error, 'unknown_photo')) keysByUri.clear();
    },
  });
}
