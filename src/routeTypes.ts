import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** ClimbDetail and the screens above it show the open climb, so they take no climb id. */
export type RouteParameters = {
  ClimbList: undefined;
  NewClimb: undefined;
  ClimbDetail: undefined;
  WallEditor: undefined;
  BetaEditor: { betaId: string };
  Playback: { betaId: string };
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

export type AppNavigation = NativeStackNavigationProp<RouteParameters>;
