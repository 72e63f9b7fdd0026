import type { ClubTables } from "./notation";

export const widerEuropeanClubs: ClubTables = {
  Turkey: `
2 | Galatasaray, Gala? | Cimbom
2 | Fenerbahçe, Fener |
2 | Beşiktaş |
3 | Trabzonspor, Trabzon |
3 | İstanbul Başakşehir, Başakşehir |
3 | Alanyaspor |
3 | Ankaragücü, MKE Ankaragücü |
3 | Antalyaspor |
3 | Eyüpspor |
3 | Fatih Karagümrük, Karagümrük |
3 | Gaziantep, Gaziantep FK, Gazişehir Gaziantep |
3 | Gençlerbirliği, Gençlerbirliği Ankara |
3 | Göztepe |
3 | Kasımpaşa |
3 | Kayserispor |
3 | Kocaelispor |
3 | Konyaspor |
3 | Rizespor, Çaykur Rizespor |
3 | Samsunspor |`,
  Greece: `
2 | Olympiacos, Olympiakos, Olympiakos Piraeus, Olympiacos Piraeus, Olympiakos Le Pirée |
2 | Panathinaikos, Pana? |
3 | AEK Athens, AEK, AEK Atenas, AEK de Atenas, AEK Athènes |
3 | PAOK, PAOK Salónica, PAOK Salonique |
3 | Aris Thessaloniki, Aris Thessalonikis, Aris, Aris Salónica |
3 | Asteras Tripolis, Asteras |
3 | Atromitos |
3 | Kifisia, AE Kifisia |
3 | Larisa, AEL Larissa |
3 | Levadiakos |
3 | OFI, OFI Crete, OFI Creta |
3 | Panetolikos, Panetolikos GFS |
3 | Panserraikos |
3 | Volos NFC, Volos |`,
  Russia: `
2 | Zenit, Zenit St. Petersburg, Zenit Saint Petersburg, Zénith, Zénith Saint-Pétersbourg, Zenit Saint-Pétersbourg |
3 | CSKA Moscow, CSKA Moskva, CSKA Moscou, CSKA Moscovo, CSKA Moscú, CSKA de Moscú, CSKA |
3 | Spartak Moscow, Spartak Moskva, Spartak Moscou, Spartak Moscovo, Spartak de Moscovo, Spartak de Moscú, Spartak |
3 | Lokomotiv Moscow, Lokomotiv Moskva, Lokomotiv Moscou, Lokomotiv Moscovo, Lokomotiv de Moscú, Lokomotiv |
3 | Dynamo Moscow, Dynamo Moskva, Dinamo Moscow, Dynamo Moscou, Dínamo Moscou, Dínamo de Moscou, Dínamo Moscovo, Dínamo de Moscovo, Dinamo de Moscú, Dynamo? |
3 | Krasnodar |
3 | Akhmat Grozny, Akhmat |
3 | Akron Togliatti, Akron |
3 | Baltika, Baltika Kaliningrad |
3 | Dynamo Makhachkala, Dinamo Makhachkala, Makhachkala |
3 | Krylia Sovetov, Krylya Sovetov, Krylya Sovetov Samara |
3 | Nizhny Novgorod, Pari NN |
3 | Orenburg |
3 | Rostov |
3 | Rubin Kazan, Rubin |
3 | Sochi, Sotchi |`,
  Ukraine: `
2 | Shakhtar Donetsk, Shakhtar, Chakhtior, Chakhtior Donetsk, Shaktar, Shajtar |
3 | Dynamo Kyiv, Dynamo Kiev, Dinamo Kiev, Dinamo de Kiev, Dínamo Kyiv, Dynamo? |
3 | Epitsentr Dunayivtsi, Epitsentr |
3 | Kudrivka |
3 | SK Poltava |
3 | Karpaty, Karpaty Lviv |
3 | Kolos Kovalivka, Kolos |
3 | Kryvbas, Kryvbas KR, Kryvbas Kryvyi Rih |
3 | LNZ Cherkasy, LNZ |
3 | Metalist 1925 Kharkiv, Metalist 1925 |
3 | Obolon Kyiv, Obolon-Brovar, Obolon |
3 | Oleksandriya, Olexandriya, Oleksandria |
3 | Polissya, Polessya, Polissya Zhytomyr |
3 | Rukh Lviv, Ruh Lviv, Rukh |
3 | Veres Rivne |
3 | Vorskla Poltava, Vorskla |
3 | Zorya Luhansk, Zorya |`,
  Austria: `
3 | Red Bull Salzburg, RB Salzburg, Salzburg, Salzburgo, Salzbourg |
3 | Rapid Vienna, Rapid Wien, Rapid Viena, Rapid de Viena, Rapid Vienne |
3 | Austria Vienna, Austria Wien, Austria Viena, Austria Vienne |
3 | Sturm Graz, Sturm |
3 | LASK, LASK Linz |`,
  Switzerland: `
3 | Basel, FC Basel 1893, Basilea, Basileia, Bâle |
3 | Young Boys, BSC Young Boys |
3 | Lausanne, Lausanne-Sport |
3 | Lugano |
3 | Servette |`,
  "Czech Republic": `
3 | Slavia Praha, Slavia Prague, Slavia Praga, Slavia de Praga, Slavia |
3 | Sparta Praha, Sparta Prague, Sparta Praga, Sparta de Praga |
3 | Viktoria Plzeň, Plzeň, Viktoria Pilsen |`,
  Croatia: `
3 | Dinamo Zagreb, Dinamo de Zagreb, Dynamo Zagreb, Dinamo? |
3 | Hajduk Split, Hajduk |
3 | Rijeka |`,
  Serbia: `
3 | Crvena Zvezda, Red Star Belgrade, Estrella Roja, Estrela Vermelha, Étoile Rouge, Étoile Rouge de Belgrade |
3 | Partizan, Partizan Belgrade |`,
  Denmark: `
3 | Copenhagen, FC København, Copenhague, Copenhaga |
3 | Midtjylland |
3 | Brøndby |
3 | Nordsjælland |`,
  Norway: `
3 | Bodø/Glimt, Bodo |
3 | Brann |
3 | Molde |
3 | Rosenborg |`,
  Sweden: `
3 | Malmö FF, Malmö, Malmoe |
3 | AIK, AIK Stockholm |
3 | Djurgården, Djurgårdens IF |
3 | Elfsborg |
3 | Häcken |
3 | Hammarby |`,
  Poland: `
3 | Legia Warszawa, Legia Warsaw, Legia Varsovia, Legia Varsovie, Legia |
3 | Lech Poznań |
3 | Jagiellonia |`,
  Azerbaijan: `3 | Qarabağ, Karabakh |`,
  Bulgaria: `
3 | Ludogorets, Ludogorets Razgrad |
3 | Levski Sofia, Levski |`,
  Cyprus: `3 | Pafos, Paphos |`,
  Hungary: `3 | Ferencváros, Ferencvarosi TC |`,
  Israel: `3 | Maccabi Tel Aviv, Maccabi Telavive |`,
  Kazakhstan: `3 | Kairat Almaty, Kairat |`,
  Romania: `3 | FCSB, Steaua, Steaua Bucarest |`,
  Slovakia: `3 | Slovan Bratislava |`,
};
