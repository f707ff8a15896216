export interface Session {
  token: string;
  userId: string;
}
