import type { ClubTables } from "./notation";

export const westernEuropeanClubs: ClubTables = {
  France: `
1 | Paris Saint-Germain, PSG, Paris SG, Paris Saint, Paris St-Germain, Paris? | Parisiens, parisienses?, club de la capitale@fr, Rouge et Bleu
1 | Olympique de Marseille, Marseille, Olympique Marseille, OM, Marsella, Marselha, Olympique de Marsella, Olympique de Marselha | Phocéens, club phocéen, Olympiens, Marseillais?
1 | Olympique Lyonnais, Lyon, OL, Olympique de Lyon, Olympique Lyon | Gones, Lyonnais?, club rhodanien
2 | Monaco, AS Monaco, ASM | Monégasques, club de la Principauté, monegascos
2 | Lille, LOSC, Lille OSC | Dogues, Lillois?
2 | Lens, RC Lens, Racing Club de Lens, RCL | Sang et Or, Lensois?
2 | Nice, OGC Nice, OGCN, Niza | Aiglons, Gym, Niçois?
2 | Stade Rennais, Rennes, SRFC | Rennais?, Rouge et Noir?
2 | Saint-Étienne, AS Saint-Étienne, ASSE, St-Étienne | Verts, Stéphanois?
2 | Nantes, FC Nantes, FCN | Canaris, Nantais?
2 | Strasbourg, RC Strasbourg, Racing Club de Strasbourg, RCSA, Estrasburgo, Racing? | Strasbourgeois?
2 | Toulouse, Toulouse FC, TFC, Téfécé | Violets
2 | Girondins de Bordeaux, Bordeaux, Girondins, FCGB, Burdeos, Bordéus | Marine et Blanc, Bordelais?
2 | Angers, Angers SCO, SCO |
2 | Auxerre, AJ Auxerre, AJA |
2 | Brest, Stade Brestois, Stade Brestois 29 | Ty-Zefs
2 | Le Havre, Havre, HAC |
2 | Lorient, FC Lorient | Merlus
2 | Metz, FC Metz | Grenats
2 | Montpellier, Montpellier HSC, MHSC | Pailladins
2 | Paris FC, PFC |
2 | Reims, Stade de Reims |
3 | Ajaccio, AC Ajaccio, ACA |
3 | Amiens, Amiens SC |
3 | Bastia, SC Bastia |
3 | Caen, SM Caen, Stade Malherbe, Malherbe |
3 | Châteauroux, LB Châteauroux | Berrichonne
3 | Clermont Foot, Clermont, Clermont Foot 63 |
3 | Dijon, DFCO |
3 | Dunkerque, USLD |
3 | GFC Ajaccio, Gazélec, Gazélec Ajaccio |
3 | Grenoble, Grenoble Foot 38, GF38 |
3 | Guingamp, EAG, En Avant Guingamp |
3 | Laval, Stade Lavallois |
3 | Le Mans, Mans |
3 | Nancy, Nancy Lorraine, ASNL |
3 | Nîmes, Nîmes Olympique | Crocos
3 | Niort, Chamois Niortais | Chamois
3 | Quevilly-Rouen, Quevilly-Rouen Métropole, QRM, Quevilly |
3 | Red Star, Red Star FC 93 |
3 | Rodez, Rodez AF |
3 | Sochaux, Sochaux-Montbéliard, FCSM |
3 | Troyes, ES Troyes, Estac, Estac Troyes |
3 | Valenciennes, VAFC |`,
  Italy: `
1 | Inter, Inter Milan, Internazionale, Inter de Milán, Inter de Milão, Inter Milão | Nerazzurri, Intéristes
1 | AC Milan, Milan, Milan AC, AC Milão | Rossoneri, rossonero
1 | Juventus, Juve, Juventus Turin, Juventus de Turín | Bianconeri, Vecchia Signora, Vieille Dame, Old Lady, Velha Senhora
1 | Napoli, Nápoles, Naples, SSC Napoli | Partenopei, napolitanos?
1 | AS Roma, Roma, AS Rome, Rome? | Giallorossi, Louve
2 | Atalanta, Atalanta Bergame | La Dea
2 | Bologna, Bolonia, Bolonha, Bologne | Rossoblu?
2 | Cagliari |
2 | Como, Como 1907, Côme |
2 | Cremonese |
2 | Fiorentina, Fio | Viola
2 | Genoa, Génova |
2 | Hellas Verona, Verona, Hellas Vérone, Vérone, Hellas |
2 | Lazio, Lazio Rome, Lácio | Biancocelesti
2 | Lecce |
2 | Parma, Parme |
2 | Sassuolo | Neroverdi
2 | Torino | Granata, Toro?
2 | Udinese |
3 | Brescia |
3 | Empoli |
3 | Frosinone |
3 | Monza |
3 | Palermo, Palerme |
3 | Pisa, Pise |
3 | Salernitana |
3 | Sampdoria, Samp | Blucerchiati
3 | SPAL, SPAL Ferrara |
3 | Spezia |
3 | Venezia, Venise, Veneza, Venecia |`,
  Germany: `
1 | Bayern München, Bayern Munich, Bayern, Bayern de Múnich, Bayern de Munique, Bayern Munique | Bavarois, bávaros, Bavarians
1 | Borussia Dortmund, Dortmund, BVB, B. Dortmund, Borussia? | Marsupiaux
2 | Bayer Leverkusen, Leverkusen, Bayer 04 Leverkusen, B. Leverkusen, Bayer | Werkself, farmacêuticos
2 | RB Leipzig, Leipzig, Red Bull Leipzig |
2 | Eintracht Frankfurt, Frankfurt, Eintracht, Francfort, Eintracht Francfort, Eintracht de Fráncfort |
2 | Borussia Mönchengladbach, Mönchengladbach, Gladbach, M'gladbach, Borussia M'gladbach, Borussia? |
2 | VfB Stuttgart, Stuttgart, Estugarda |
2 | VfL Wolfsburg, Wolfsburg, Wolfsburgo, Wolfsbourg |
2 | 1. FC Köln, Köln, Cologne, Colonia, FC Cologne |
2 | Augsburg, Augsburgo, Augsbourg |
2 | SC Freiburg, Freiburg, Friburgo, Fribourg |
2 | Hamburger SV, Hamburg, Hamburgo, Hambourg, HSV |
2 | Hoffenheim, 1899 Hoffenheim, TSG Hoffenheim |
2 | Mainz 05, Mainz, Mayence, Maguncia |
2 | Schalke 04, Schalke |
2 | Union Berlin, Unión Berlim, Unión de Berlín |
2 | Werder Bremen, Werder, Bremen, Werder Brême, Brême |
3 | Arminia Bielefeld, Bielefeld, Arminia |
3 | VfL Bochum, Bochum |
3 | Darmstadt 98, Darmstadt |
3 | Elversberg |
3 | Fortuna Düsseldorf, Düsseldorf |
3 | Greuther Fürth, SpVgg Greuther Fürth |
3 | Hannover 96, Hannover, Hanovre |
3 | Heidenheim |
3 | Hertha BSC, Hertha Berlin, Hertha Berlim, Hertha |
3 | Holstein Kiel, Kiel |
3 | 1. FC Nürnberg, Nuremberg, Nuremberga |
3 | Paderborn 07, Paderborn |
3 | St. Pauli, Sankt Pauli |`,
  Netherlands: `
2 | Ajax, Ajax Amsterdam, Ajax de Ámsterdam | Ajacides, Godenzonen
2 | PSV Eindhoven, PSV |
2 | Feyenoord, Feyenoord Rotterdam |
2 | AZ Alkmaar, AZ, Alkmaar |
3 | Twente |
3 | Utrecht |
3 | ADO Den Haag, Den Haag |
3 | Excelsior, Excelsior Rotterdam |
3 | Fortuna Sittard |
3 | Go Ahead Eagles |
3 | Groningen, Groningue |
3 | Heerenveen |
3 | Heracles, Heracles Almelo |
3 | NAC Breda, NAC |
3 | NEC Nijmegen, NEC, Nimègue, Nimega |
3 | PEC Zwolle, Zwolle |
3 | Sparta Rotterdam, Sparta de Roterdão |
3 | Telstar |
3 | Vitesse, Vitesse Arnhem |
3 | Volendam |
3 | Willem II, Willem II Tilburg |`,
  Belgium: `
2 | Club Brugge, Club Brugge KV, Club Bruges, Brugge, Bruges, Brujas, FC Bruges | Blauw en Zwart
2 | Anderlecht | Mauves
3 | Genk, KRC Genk, Racing Genk |
3 | Gent, KAA Gent, La Gantoise, Ghent, Gante | Buffalos
3 | Union Saint-Gilloise, Union St. Gilloise, Union SG, Saint-Gilloise, USG |
3 | Royal Antwerp, Antwerp, Anvers, Antuérpia, Amberes |
3 | Standard Liège, Standard de Liège, Standard de Lieja, Standard? | Rouches
3 | Cercle Brugge, Cercle Bruges, Círculo de Brujas |
3 | Charleroi, Sporting Charleroi | Zèbres
3 | Dender, Dender EH |
3 | Kortrijk, Courtrai |
3 | Mechelen, KV Mechelen, Malines |
3 | Mouscron, Royal Excel Mouscron |
3 | OH Leuven, Leuven, Louvain |
3 | Oostende, Ostende |
3 | RAAL La Louvière, La Louvière |
3 | Sint-Truiden, St. Truiden, Sint-Truidense, Saint-Trond, STVV |
3 | Westerlo |
3 | Zulte Waregem |`,
};
