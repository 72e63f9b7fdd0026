import type { ClubTables } from "./notation";

// They play in no supported competition, but transfer news names them daily.
export const gulfClubs: ClubTables = {
  "Saudi Arabia": `
2 | Al-Hilal, Al-Hilal Saudi FC |
2 | Al-Nassr, Al-Nasr |
2 | Al-Ittihad, Ittihad |
2 | Al-Ahli, Al-Ahli Jeddah |
3 | Al-Qadsiah, Al-Qadisiyah, Al-Qadisiya |
3 | Al-Ettifaq, Ettifaq |
3 | Al-Shabab |
3 | Neom |`,
  Qatar: `
3 | Al-Sadd |
3 | Al-Duhail |
3 | Al-Gharafa |
3 | Al-Rayyan |`,
};
