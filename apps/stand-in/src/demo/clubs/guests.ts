// Columns are explained in club.ts.

/** Cup entrants from outside our leagues, by country. */
export const GUEST_CLUBS: Record<string, string> = {
  Scotland: `
247|Celtic|CEL|73|018749 ffffff hoops|Celtic Park
257|Rangers|RAN|70|1b458f ffffff plain|Ibrox Stadium`,
  Austria: `
571|Red Bull Salzburg|RBS|71|ffffff d11241 plain|Red Bull Arena
637|Sturm Graz|STU|67|111111 ffffff stripes|Merkur Arena`,
  Denmark: `
400|FC Copenhagen|FCK|70|ffffff 1d3c8f plain|Parken
397|FC Midtjylland|FCM|70|111111 d71920 plain|MCH Arena`,
  Norway: "327|Bodø/Glimt|BOD|72|ffdd00 111111 plain|Aspmyra Stadion",
  Sweden: "375|Malmö FF|MFF|65|8ecdf0 ffffff plain|Eleda Stadion",
  Switzerland: "565|BSC Young Boys|YB|67|ffd400 111111 halves|Stadion Wankdorf|Young Boys",
  Croatia: "620|Dinamo Zagreb|DZG|69|0b4ea2 ffffff plain|Stadion Maksimir",
  Serbia: "598|FK Crvena Zvezda|CZV|69|e2001a ffffff stripes|Stadion Rajko Mitić",
  "Czech-Republic": `
560|Slavia Praha|SLA|71|e2001a ffffff halves|Fortuna Arena
567|Plzeň|PLZ|68|0054a6 d71920 stripes|Doosan Arena`,
  Colombia: `
1125|Millonarios|MIL|66|123d8a ffffff plain|El Campín
1138|América de Cali|AME|66|e2001a ffffff plain|Pascual Guerrero
1136|Once Caldas|ONC|63|ffffff 111111 plain|Palogrande
1135|Junior|JUN|65|e2001a ffffff stripes|Metropolitano de Barranquilla`,
  Chile: `
2323|Universidad de Chile|UCH|68|14235c d71920 plain|Estadio Nacional
2318|Palestino|PAL|62|00843d d71920 stripes|La Cisterna
2321|Unión Española|UES|60|d71920 ffd400 plain|Santa Laura`,
  Ecuador: `
1153|Independiente del Valle|IDV|70|111111 1d4f9e stripes|Estadio Banco Guayaquil
1158|LDU de Quito|LDU|69|ffffff d71920 plain|Rodrigo Paz Delgado
1156|Aucas|AUC|60|ffd400 d71920 plain|Gonzalo Pozo Ripalda`,
  Peru: `
2553|Alianza Lima|ALI|66|12284b ffffff stripes|Alejandro Villanueva
2554|FBC Melgar|MEL|62|d71920 111111 halves|Monumental de la UNSA
2562|Cienciano|CIE|60|e2001a ffffff plain|Garcilaso de la Vega`,
  Paraguay: `
1176|Cerro Porteño|CCP|67|d71920 123d8a stripes|La Nueva Olla
1174|Club Guaraní|GUA|62|ffd400 111111 stripes|Rogelio Livieres`,
  Uruguay: `
2352|Danubio|DAN|59|ffffff 111111 sash|Jardines del Hipódromo
2361|Boston River|BOS|59|00693c d71920 halves|Campeones Olímpicos`,
  Bolivia: `
3702|Bolívar|BOL|66|6cace4 ffffff plain|Hernando Siles
3700|Always Ready|ALW|60|ffffff e2001a sash|Municipal de El Alto`,
  Venezuela: "2808|Caracas FC|CAR|58|b5121b 111111 plain|Olímpico de la UCV",
};

/** In Nations League groups of four. */
export const NATIONS = `
2|France|FRA|89|14235c ffffff plain|Stade de France
768|Italy|ITA|83|0064aa ffffff plain|Stadio Olimpico
1|Belgium|BEL|82|c8102e 111111 plain|Stade Roi Baudouin
777|Türkiye|TUR|78|e30a17 ffffff plain|Atatürk Olimpiyat Stadyumu
25|Germany|GER|85|ffffff 111111 plain|Olympiastadion Berlin
1118|Netherlands|NED|85|f36c21 ffffff plain|Johan Cruijff ArenA
14|Serbia|SRB|74|c6363c ffffff plain|Stadion Rajko Mitić
1117|Greece|GRE|73|0d5eaf ffffff hoops|Stadio Georgios Karaiskaki
9|Spain|ESP|90|c60b1e ffc400 plain|La Cartuja
3|Croatia|CRO|80|ffffff e2001a hoops|Stadion Maksimir
10|England|ENG|87|ffffff 14235c plain|Wembley Stadium
770|Czech Republic|CZE|72|d7141a 11457e plain|Fortuna Arena
27|Portugal|POR|87|b5121b 046a38 sash|Estádio da Luz
21|Denmark|DEN|77|c8102e ffffff plain|Parken
1090|Norway|NOR|80|ba0c2f 00205b plain|Ullevaal Stadion
767|Wales|WAL|71|c8102e 00843d plain|Cardiff City Stadium
1108|Scotland|SCO|73|12284b ffffff plain|Hampden Park
15|Switzerland|SUI|78|da291c ffffff plain|St. Jakob-Park
1091|Slovenia|SVN|69|ffffff 0b4ea2 plain|Stadion Stožice
772|Ukraine|UKR|74|ffd500 005bbb plain|Stadion Miejski
24|Poland|POL|74|ffffff dc143c halves|Stadion Narodowy
775|Austria|AUT|77|ed2939 ffffff hoops|Ernst-Happel-Stadion
5|Sweden|SWE|74|fecc02 006aa7 plain|Strawberry Arena
776|Rep. Of Ireland|IRL|70|169b62 ffffff plain|Aviva Stadium`;
