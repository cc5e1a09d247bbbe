import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/ui';
import { AttemptsScreen, LogAttemptScreen } from '@/features/attempts';
import { BetaEditorScreen } from '@/features/beta-editor';
import { ImportScreen, IncomingFileListener } from '@/features/beta-file';
import { ClimbDetailScreen } from '@/features/climb-detail';
import {
  ClimbListScreen,
  EditClimbScreen,
  HoldPickerScreen,
  NewClimbScreen,
} from '@/features/climbs';
import { CompareScreen } from '@/features/compare';
import { AddDetailPhotoScreen, EditDetailPhotoScreen } from '@/features/detail-photos';
import { ExportScreen } from '@/features/export';
import { GearListScreen } from '@/features/gear-list';
import { HoldDetectionScreen } from '@/features/hold-detection';
import { MediaViewerScreen } from '@/features/media';
import { PhotoAlignmentScreen, PhotoCropScreen } from '@/features/photo-alignment';
import { PlaybackScreen } from '@/features/playback';
import { RecallQuizScreen } from '@/features/recall-quiz';
import { SettingsScreen } from '@/features/settings';
import {
  LinkBetaScreen,
  LinkVideoScreen,
  MoveTimingScreen,
  VideoPlayerScreen,
} from '@/features/video';
import { VideoAnalysisScreen } from '@/features/video-analysis';
import { WallEditorScreen } from '@/features/wall-editor';
import type { RouteParameters } from '@/routeTypes';
import { useClimbActions } from '@/store/hooks';
import { useTheme } from '@/theme';

import { InterruptedPickListener } from './InterruptedPickListener';

const Stack = createNativeStackNavigator<RouteParameters>();

// On iOS 26 the back swipe starts anywhere on the screen, and would take over pans and drags.
const CANVAS_OPTIONS: NativeStackNavigationOptions = {
  gestureEnabled: false,
  fullScreenGestureEnabled: false,
};

// The Holds / Moves switch replaces one editor with the other, and should look like one screen.
const EDITOR_OPTIONS: NativeStackNavigationOptions = { animation: 'none' };

export function RootNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const { flushEdits } = useClimbActions();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };

  return (
    <NavigationContainer theme={theme} onStateChange={() => void flushEdits()}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenLayout>{children}</ScreenLayout>}
      >
        <Stack.Screen
          name="ClimbList"
          component={ClimbListScreen}
          layout={({ children }) => (
            <ScreenLayout>
              {children}
              <InterruptedPickListener />
            </ScreenLayout>
          )}
        />
        <Stack.Screen name="NewClimb" component={NewClimbScreen} />
        <Stack.Screen name="EditClimb" component={EditClimbScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="GearList" component={GearListScreen} />
        <Stack.Screen name="Attempts" component={AttemptsScreen} />
        <Stack.Screen name="LinkVideo" component={LinkVideoScreen} />
        <Stack.Screen name="LinkBeta" component={LinkBetaScreen} />
        <Stack.Group screenOptions={CANVAS_OPTIONS}>
          <Stack.Screen name="ClimbDetail" component={ClimbDetailScreen} />
          <Stack.Screen name="WallEditor" component={WallEditorScreen} options={EDITOR_OPTIONS} />
          <Stack.Screen name="BetaEditor" component={BetaEditorScreen} options={EDITOR_OPTIONS} />
          <Stack.Screen name="HoldPicker" component={HoldPickerScreen} />
          <Stack.Screen name="HoldDetection" component={HoldDetectionScreen} />
          <Stack.Screen name="PhotoAlignment" component={PhotoAlignmentScreen} />
          <Stack.Screen name="PhotoCrop" component={PhotoCropScreen} />
          <Stack.Screen name="AddDetailPhoto" component={AddDetailPhotoScreen} />
          <Stack.Screen name="EditDetailPhoto" component={EditDetailPhotoScreen} />
          <Stack.Screen name="Playback" component={PlaybackScreen} />
          <Stack.Screen name="VideoAnalysis" component={VideoAnalysisScreen} />
          <Stack.Screen name="LogAttempt" component={LogAttemptScreen} />
          <Stack.Screen name="RecallQuiz" component={RecallQuizScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
          <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
          <Stack.Screen name="MoveTiming" component={MoveTimingScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <IncomingFileListener />
    </NavigationContainer>
  );
}
