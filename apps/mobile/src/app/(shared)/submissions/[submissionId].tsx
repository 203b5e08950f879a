export { SubmissionScreen as default } from "@/modules/assignments/screens/SubmissionScreen";
