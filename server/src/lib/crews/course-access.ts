import { sql, type SQL } from 'drizzle-orm';

/**
 * A condition on `courses`: the course is attached to a flash run or a post of
 * a crew in which this user is active. No crew holds a course yet.
 */
export const sharedWithCrewOf = (_userId: string): SQL => sql`false`;
