export type SiteClosure = {
  id: string;
  siteId: string;
  name: string;
  startDate: string;
  /** Inclusive. */
  endDate: string;
  createdAt: string;
  createdBy: string;
  /** A deleted closure keeps its row so that the deletion reaches devices. */
  deletedAt: string | null;
};

export function findClosure(
  closures: SiteClosure[],
  siteId: string,
  localDate: string,
): SiteClosure | undefined {
  return closures.find(
    closure =>
      closure.siteId === siteId &&
      closure.deletedAt === null &&
      closure.startDate <= localDate &&
      localDate <= closure.endDate,
  );
}
