import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AdhocChoiceScreen from '../adhoc/screens/AdhocChoiceScreen';
import AdhocDetailsScreen from '../adhoc/screens/AdhocDetailsScreen';
import { useCurrentUser } from '../auth/useCurrentUser';
import ClosedDaysScreen from '../closures/screens/ClosedDaysScreen';
import ClosureEditorScreen from '../closures/screens/ClosureEditorScreen';
import CalendarImportScreen from '../imports/screens/CalendarImportScreen';
import CsvImportScreen from '../imports/screens/CsvImportScreen';
import OrganisationScreen from '../organisation/screens/OrganisationScreen';
import SsoEditorScreen from '../organisation/screens/SsoEditorScreen';
import RecordCheckScreen from '../recording/screens/RecordCheckScreen';
import FurtherActionScreen from '../records/screens/FurtherActionScreen';
import RecordDetailScreen from '../records/screens/RecordDetailScreen';
import RecordEditorScreen from '../records/screens/RecordEditorScreen';
import VoidRecordScreen from '../records/screens/VoidRecordScreen';
import RecipientEditorScreen from '../reports/screens/RecipientEditorScreen';
import ReportsScreen from '../reports/screens/ReportsScreen';
import ReportViewerScreen from '../reports/screens/ReportViewerScreen';
import CopySchedulesScreen from '../schedules/screens/CopySchedulesScreen';
import KitchenSetupScreen from '../schedules/screens/KitchenSetupScreen';
import NewScheduleScreen from '../schedules/screens/NewScheduleScreen';
import SchedulesScreen from '../schedules/screens/SchedulesScreen';
import SettingsScreen from '../settings/screens/SettingsScreen';
import ServiceTimesEditorScreen from '../sites/screens/ServiceTimesEditorScreen';
import ServiceTimesScreen from '../sites/screens/ServiceTimesScreen';
import SiteEditorScreen from '../sites/screens/SiteEditorScreen';
import SitePickerScreen from '../sites/screens/SitePickerScreen';
import KitchenTeamScreen from '../team/screens/KitchenTeamScreen';
import TeamMemberEditorScreen from '../team/screens/TeamMemberEditorScreen';
import CorrectRecordScreen from '../sync/screens/CorrectRecordScreen';
import NewTemplateScreen from '../templates/screens/NewTemplateScreen';
import StarterLibraryScreen from '../templates/screens/StarterLibraryScreen';
import TemplatesScreen from '../templates/screens/TemplatesScreen';
import type { MainStackParamList } from '../types/navigation';
import UserEditorScreen from '../users/screens/UserEditorScreen';
import UsersAndSitesScreen from '../users/screens/UsersAndSitesScreen';
import MainTabs from './MainTabs';

const Stack = createNativeStackNavigator<MainStackParamList>();

/** A user who loses a role also loses its open screens, because the navigator drops unregistered routes. */
const MainNavigator = () => {
  const { role } = useCurrentUser();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="AdhocChoice" component={AdhocChoiceScreen} />
      <Stack.Screen name="AdhocDetails" component={AdhocDetailsScreen} />
      <Stack.Screen name="CorrectRecord" component={CorrectRecordScreen} />
      <Stack.Screen name="RecordCheck" component={RecordCheckScreen} />
      <Stack.Screen
        name="RecordDetail"
        component={RecordDetailScreen}
        getId={({ params }) => params.recordId}
      />
      <Stack.Screen name="FurtherAction" component={FurtherActionScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SitePicker" component={SitePickerScreen} />
      {role !== 'staff' && (
        <Stack.Group>
          <Stack.Screen name="Reports" component={ReportsScreen} />
          <Stack.Screen name="ReportViewer" component={ReportViewerScreen} />
          <Stack.Screen
            name="RecipientEditor"
            component={RecipientEditorScreen}
          />
          <Stack.Screen name="RecordEditor" component={RecordEditorScreen} />
          <Stack.Screen name="Schedules" component={SchedulesScreen} />
          <Stack.Screen name="NewSchedule" component={NewScheduleScreen} />
          <Stack.Screen name="CopySchedules" component={CopySchedulesScreen} />
          <Stack.Screen name="ClosedDays" component={ClosedDaysScreen} />
          <Stack.Screen name="ClosureEditor" component={ClosureEditorScreen} />
          <Stack.Screen
            name="CalendarImport"
            component={CalendarImportScreen}
          />
          <Stack.Screen name="KitchenTeam" component={KitchenTeamScreen} />
          <Stack.Screen
            name="TeamMemberEditor"
            component={TeamMemberEditorScreen}
          />
          <Stack.Screen name="ServiceTimes" component={ServiceTimesScreen} />
          <Stack.Screen
            name="ServiceTimesEditor"
            component={ServiceTimesEditorScreen}
          />
          <Stack.Screen name="Templates" component={TemplatesScreen} />
        </Stack.Group>
      )}
      {role === 'admin' && (
        <Stack.Group>
          <Stack.Screen name="VoidRecord" component={VoidRecordScreen} />
          <Stack.Screen name="NewTemplate" component={NewTemplateScreen} />
          <Stack.Screen
            name="StarterLibrary"
            component={StarterLibraryScreen}
          />
          <Stack.Screen name="KitchenSetup" component={KitchenSetupScreen} />
          <Stack.Screen name="UsersAndSites" component={UsersAndSitesScreen} />
          <Stack.Screen name="UserEditor" component={UserEditorScreen} />
          <Stack.Screen name="SiteEditor" component={SiteEditorScreen} />
          <Stack.Screen name="CsvImport" component={CsvImportScreen} />
          <Stack.Screen name="Organisation" component={OrganisationScreen} />
          <Stack.Screen name="SsoEditor" component={SsoEditorScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
};

export default MainNavigator;
