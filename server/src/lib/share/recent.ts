const KEPT = 50;

/** Keeps the last few drawings of courses: a link in a group chat is opened by everyone at once. */
export function recentDrawings<Drawing>() {
  const drawings = new Map<string, Promise<Drawing>>();
  return (
    course: { id: string; updatedAt: Date },
    draw: () => Promise<Drawing>,
  ): Promise<Drawing> => {
    const version = `${course.id} ${course.updatedAt.getTime()}`;
    let drawing = drawings.get(version);
    if (!drawing) {
      drawing = draw();
      drawing.catch(() => drawings.delete(version));
      drawings.set(version, drawing);
      if (drawings.size > KEPT) drawings.delete(drawings.keys().next().value!);
    }
    return drawing;
  };
}
