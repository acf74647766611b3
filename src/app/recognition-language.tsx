export { RecognitionLanguageScreen as default } from "@/screens/settings/RecognitionLanguageScreen";
