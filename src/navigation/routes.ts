import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ParcelStatus } from '../types/parcel';

type ProjectParams = { projectId: string };

export type ProjectTabParamList = {
  Map: ProjectParams;
  List: ProjectParams;
  Dashboard: ProjectParams;
  More: ProjectParams;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  NoTeam: undefined;
  CreateTeam: undefined;
  ProjectList: undefined;
  ProjectSetup: Partial<ProjectParams> | undefined;
  Project: ProjectParams & { screen?: keyof ProjectTabParamList };
  Import: ProjectParams;
  Assignment: ProjectParams;
  Templates: ProjectParams & { status?: ParcelStatus };
  Outbox: ProjectParams;
  Team: undefined;
  Settings: undefined;
  Account: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type ProjectTabScreenProps<Name extends keyof ProjectTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<ProjectTabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
