import { z } from 'zod';

/** Counts before it looks inside, so that an oversized list is refused at once. */
export const boundedList = <Item extends z.ZodType>(item: Item, max: number) =>
  z.preprocess((list, context) => {
    if (Array.isArray(list) && list.length > max)
      context.addIssue({ code: 'too_big', origin: 'array', maximum: max });
    return list;
  }, z.array(item).max(max));
