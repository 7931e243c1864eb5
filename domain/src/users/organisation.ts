export type Organisation = {
  id: string;
  name: string;
  createdAt: string;
};
