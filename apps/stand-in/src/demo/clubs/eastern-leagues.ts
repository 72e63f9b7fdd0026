// Columns are explained in club.ts.

export const TURKEY = `
645|Galatasaray|GAL|79|a90432 fdb912 halves|RAMS Park
611|Fenerbahçe|FEN|78|002d72 ffed00 stripes|Şükrü Saracoğlu Stadyumu
549|Beşiktaş|BJK|74|111111 ffffff stripes|Tüpraş Stadyumu
998|Trabzonspor|TRA|73|7b1c3d 5cb8e6 stripes|Papara Park
564|Başakşehir|IBF|69|f26522 0d2240 plain|Fatih Terim Stadyumu
3603|Samsunspor|SAM|68|e30613 ffffff plain|19 Mayıs Stadyumu
994|Göztepe|GOZ|68|ffd400 e30613 halves|Gürsel Aksel Stadyumu
607|Konyaspor|KON|63|00843d ffffff stripes|Konya Büyükşehir Stadyumu
1007|Rizespor|RIZ|63|00965e 0054a6 stripes|Çaykur Didi Stadyumu
996|Alanyaspor|ALA|63|f58220 00843d plain|Alanya Oba Stadyumu
3573|Gaziantep FK|GAZ|63|e30613 111111 plain|Gaziantep Stadyumu
7411|Kocaelispor|KOC|62|00753a 111111 stripes|Kocaeli Stadyumu
1005|Antalyaspor|ANT|61|e30613 ffffff stripes|Antalya Stadyumu
1004|Kasımpaşa|KAS|61|0b2f6b ffffff plain|Kasımpaşa Stadyumu
997|Gençlerbirliği|GEN|60|d71920 111111 halves|Eryaman Stadyumu
1001|Kayserispor|KAY|59|ffcc00 d71920 stripes|Kadir Has Stadyumu
3588|Eyüpspor|EYP|59|5b2c83 ffd400 plain|Eyüp Stadyumu
3589|Fatih Karagümrük|FKG|57|d71920 111111 stripes|Atatürk Olimpiyat Stadyumu`;

export const GREECE = `
553|Olympiakos Piraeus|OLY|75|d0061f ffffff stripes|Stadio Georgios Karaiskaki|Olympiakos
617|Panathinaikos|PAO|71|007841 ffffff plain|Apostolos Nikolaidis
619|PAOK|PAOK|73|111111 ffffff stripes|Stadio Toumbas
575|AEK Athens FC|AEK|73|ffd200 111111 plain|Agia Sophia Stadium|AEK Athens
1123|Aris Thessalonikis|ARI|65|ffdd00 111111 stripes|Kleanthis Vikelidis
957|Levadiakos|LEV|62|00843d 0054a6 plain|Levadia Stadium
1124|OFI|OFI|60|111111 ffffff hoops|Pankritio Stadium
12260|Atromitos|ATR|60|0b4ea2 ffffff plain|Peristeri Stadium
2110|Volos NFC|VOL|59|d71920 0b4ea2 halves|Panthessaliko Stadium
955|Asteras Tripolis|AST|58|ffd400 0b3a82 plain|Theodoros Kolokotronis
949|Panetolikos|PAN|57|ffdd00 1d4f9e stripes|Panetolikos Stadium
5050|Kifisia|KIF|57|123d8a ffffff plain|Zirineio Stadium
951|Larisa|AEL|55|7a1232 ffffff plain|AEL FC Arena
2099|Panserraikos|PSE|54|d71920 ffffff plain|Serres Municipal Stadium`;

export const RUSSIA = `
596|Zenit|ZEN|75|0097db ffffff plain|Gazprom Arena
558|Spartak Moscow|SPA|71|d6001c ffffff sash|Lukoil Arena
621|FC Krasnodar|KRA|74|00583c 111111 plain|Stadion Krasnodar
555|CSKA Moscow|CSK|71|d71920 003f87 halves|VEB Arena
597|Lokomotiv Moscow|LOK|70|006b3f d71920 plain|RZD Arena
1088|Dynamo Moscow|DIN|69|1b5faa ffffff plain|VTB Arena
1083|Rubin|RUB|64|8a1538 00693c plain|Ak Bars Arena
779|FC Rostov|ROS|64|ffd400 0054a6 plain|Rostov Arena
2006|Baltika|BAL|64|ffffff 123d8a plain|Rostec Arena
1085|Akhmat|AKH|62|00843d ffffff plain|Akhmat Arena
1079|Krylia Sovetov|KRY|61|4aa8e0 ffffff plain|Samara Arena
6786|Akron|AKR|60|111111 d71920 plain|Samara Arena
6813|Makhachkala|MAK|59|1c4f9c ffffff plain|Anzhi Arena
1080|Orenburg|ORE|58|1a66b3 ffffff hoops|Stadion Gazovik
2011|Nizhny Novgorod|NIZ|57|33b5cc 111111 plain|Nizhny Novgorod Stadium
2012|Sochi|SOC|56|003f87 ffffff plain|Fisht Stadium`;

export const UKRAINE = `
550|Shakhtar Donetsk|SHA|75|f26522 111111 stripes|Arena Lviv
572|Dynamo Kyiv|DYN|72|ffffff 176fc1 sash|Stadion Dynamo
6496|Polissya|POL|66|00753a ffd400 plain|Tsentralnyi Stadion
6489|Kryvbas KR|KRY|63|d71920 ffffff plain|Stadion Hirnyk
6493|LNZ Cherkasy|LNZ|64|5b2c83 ffffff plain|Cherkasy Arena
599|Zorya Luhansk|ZOR|62|111111 ffffff plain|Stadion Dynamo
3628|Metalist 1925 Kharkiv|MET|62|ffdd00 0054a6 plain|Tsentralnyi Stadion
3627|Kolos Kovalivka|KOL|61|ffffff 111111 plain|Stadion Kolos
3617|Karpaty|KAR|61|00843d ffffff stripes|Stadion Ukraina
3619|Oleksandria|OLE|58|00693c ffd400 plain|KSK Nika
6501|Veres Rivne|VER|58|d71920 111111 stripes|Stadion Avanhard
3632|Ruh Lviv|RUH|57|ffd400 111111 plain|Arena Lviv
3630|Obolon Kyiv|OBO|56|00753a ffffff plain|Obolon Arena
14434|Epitsentr Dunayivtsi|EPI|55|123d8a ffffff plain|Ternopil City Stadium
21953|Kudrivka|KUD|54|111111 00a0dc plain|Obolon Arena
17165|SK Poltava|SKP|52|7a1232 ffd400 plain|Stadion Zirka`;
