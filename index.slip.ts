// TODO: implement.
export {};
