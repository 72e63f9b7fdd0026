export { TransferCentreScreen as default } from "../features/rumors/transfer-centre-screen";
