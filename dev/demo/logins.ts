export interface Login {
  email: string;
  displayName: string;
  /** For staff. */
  town?: string;
}

export const CITIZEN_LOGIN: Login = { email: "citizen@townmend.test", displayName: "Demo Citizen" };

export const STAFF_LOGINS: Login[] = [
  { email: "alderwick@townmend.test", displayName: "Alderwick Dispatch", town: "Alderwick" },
  { email: "brackenford@townmend.test", displayName: "Brackenford Dispatch", town: "Brackenford" },
  { email: "littlemere@townmend.test", displayName: "Little Mere Clerk", town: "Little Mere" },
];
