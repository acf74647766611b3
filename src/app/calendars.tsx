export { CalendarListScreen as default } from "@/screens/settings/CalendarListScreen";
