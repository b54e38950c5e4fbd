/** The response of `GET /features`: the optional services that the operator has configured. */
export interface Features {
  mail: boolean;
  sso: boolean;
  geocoding: boolean;
}
