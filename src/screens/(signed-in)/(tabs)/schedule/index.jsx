import { usePermission } from "#src/store/session.js";
import OwnScheduleScreen from "./mine.jsx";
import WeekScreen from "./week.jsx";

const ScheduleScreen = () => (usePermission("schedule.edit") ? <WeekScreen /> : <OwnScheduleScreen />);

export default ScheduleScreen;
