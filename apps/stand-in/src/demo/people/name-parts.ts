/** Surnames are a stem joined to an ending: they sound local without being anyone famous. */
export interface NameParts {
  countries: string;
  first: string;
  stems: string;
  endings: string;
}

export const NAME_PARTS: NameParts[] = [
  {
    countries: "England, Scotland, Wales, Rep. Of Ireland",
    first: `Alfie Archie Ben Callum Charlie Connor Dan Elliot Ethan Finley George Harvey Isaac Jamie
      Joe Josh Kieran Lewis Liam Marcus Mason Nathan Ollie Owen Reece Rory Sam Theo Toby Tyler`,
    stems: `Alder Amber Bram Brack Cald Carn Cran Dray Dun Elling Farn Fen Garn Had Hather Hazel Kel
      Kings Ludden Lin Mel Nether Oak Pem Rad Raven Sel Stour Thorn Wen Whin Wither Yar`,
    endings: `bourne brook bury combe cote croft dale den field gate ham holme hurst low mere more
      ridge shaw stead stow thorpe wick worth`,
  },
  {
    countries: `Spain, Argentina, Colombia, Chile, Ecuador, Peru, Paraguay, Uruguay, Bolivia,
      Venezuela`,
    first: `Adrián Agustín Álvaro Andrés Bruno Camilo Dani Diego Emilio Esteban Fabián Felipe Gonzalo
      Héctor Hugo Ignacio Iván Javi Joaquín Julián Lucas Manu Marcos Martín Mateo Nico Pablo Raúl
      Rodrigo Rubén Santi Sergio Tomás Víctor`,
    stems: `Alcor Almend Arand Arrib Barcen Bermej Brez Cabrej Canch Cañam Carrasc Cebr Cerec Corval
      Encin Escal Espart Fresn Galv Grajal Hinoj Jar Lagun Ledesm Madroñ Manzan Membr Mirav Nogal
      Olmed Orteg Piorn Peral Quej Rebol Retam Robl Sabin Sarm Segur Tejad Torralb Tomill Vereg Zarz`,
    endings: "ado ales ano ares eda ejo era eros illa illo osa uela ino ón iza edo anda ueva",
  },
  {
    countries: "Portugal, Brazil",
    first: `Afonso André Bernardo Caio Danilo Davi Diogo Duarte Eduardo Fábio Filipe Gabriel Gonçalo
      Gustavo Henrique Igor João Leandro Luan Matheus Murilo Nuno Otávio Rafael Renan Ricardo Tiago
      Vasco Vítor`,
    stems: `Abrunh Alfarr Amial Arrud Azinh Barroc Brej Cabeç Canel Cardal Cerej Codess Espinh Estev
      Faj Fontel Freix Giest Lagar Lamar Macied Marmel Medronh Moit Penh Ramalh Sabug Seix Sout Taip
      Toj Valad Varz Vinh Zimbr`,
    endings: "al ais ado edo eiro eira elas elo inho osa oso ela ota ares eda ido",
  },
  {
    countries: "France",
    first: `Adrien Alexis Amine Antoine Bastien Clément Corentin Enzo Étienne Florian Hugo Ibrahim
      Ilyes Jules Kévin Léo Loïc Malik Mathis Maxence Moussa Nolan Quentin Rayan Rémi Théo Yanis`,
    stems: `Aubr Bazil Beauch Bouss Brég Chabr Chauv Corb Delv Dorv Duch Fevr Font Gaud Gerv Jouv
      Lach Lavr Malr Montr Nog Pell Pluv Quér Rouv Sauv Tourn Vaud Vern Viss`,
    endings: "ac ain al and ard aud eau elin enay erie et ier ignon illon ot oux",
  },
  {
    countries: "Italy",
    first: `Alessio Andrea Cristian Daniele Davide Edoardo Elia Emanuele Enrico Fabio Federico Filippo
      Giacomo Giulio Lorenzo Luca Marco Matteo Mattia Michele Nicolò Pietro Riccardo Samuele Simone
      Stefano Tommaso`,
    stems: `Alban Bard Bertaz Borgh Brusc Camp Cant Castr Cerv Corb Dalm Fasc Fald Fontan Garb Ghil
      Lanz Malv Marz Morb Orn Pagl Pedr Rav Rond Salv Scarp Tosc Vent Zand`,
    endings: "acci agli aldi ardi aro asso ati elli eri esi etti ini olo oni otti ucci",
  },
  {
    countries: "Germany, Austria, Switzerland",
    first: `Anton Benedikt David Elias Emil Fabian Felix Finn Florian Hannes Jannik Jonas Julian Kilian
      Lennart Leon Linus Luis Lukas Malte Moritz Niklas Noah Paul Simon Tim Tobias`,
    stems: `Adel Alten Birken Breiten Eichen Eller Falken Fichten Grün Hagen Hasel Hohen Kalten Kirch
      Linden Mühl Nieder Ober Rauten Reichen Rosen Schön Sommer Tannen Wald Weiden Winter`,
    endings:
      "auer bach bauer berger brink bruck dorf egger feld hofer horst kamp meier rath stein thal",
  },
  {
    countries: "Netherlands, Belgium",
    first: `Arne Bas Bram Daan Dries Floris Gijs Jasper Jelle Jens Joris Koen Lars Lowie Luuk Maarten
      Mats Milan Niels Pim Ruben Sem Senne Stijn Teun Thijs Wout`,
    stems: `Akker Berken Boven Dijk Duin Eiken Elzen Groene Haver Heide Hooge Kool Linde Molen Mast
      Noord Olm Over Riet Rozen Steen Veen Water Weide Wilgen Zand Zuider`,
    endings: "beek boom broek burg daal donk gaard hoek horst hout hoven huis kamp laar man veld",
  },
  {
    countries: "Turkey, Türkiye",
    first: `Ahmet Alper Baran Batuhan Berk Burak Can Cem Deniz Doruk Efe Emir Emre Eren Furkan Kaan
      Kerem Mert Oğuz Onur Ozan Selim Tolga Umut Yiğit Yusuf`,
    stems:
      "Ak Al Alp Ay Boz Çelik Demir Er Gök Gül Gün Kara Koç Öz Sarı Şen Tan Taş Tek Ulu Yal Yurt",
    endings: "baş bay bulut çınar dağ dere doğan ırmak kaya ova pınar soy tepe toprak tuna yurt",
  },
  {
    countries: "Greece",
    first: `Alexis Andreas Christos Dimitris Fotis Giannis Giorgos Ilias Kostas Lefteris Manolis
      Michalis Nikos Panos Petros Sotiris Spyros Stavros Thanasis Vasilis`,
    stems: `Anagn Argyr Chrys Daskal Drak Fot Galan Kallerg Kanell Lambr Mavr Melis Nikit Pall Rig
      Sarant Sider Stamat Triant Vlach Xen Zerv`,
    endings: "akis akos anos aras atos eas elis iadis idis iotis oglou opoulos oudis oulis",
  },
  {
    countries: "Russia",
    first: `Aleksei Andrei Anton Artyom Daniil Denis Dmitri Fyodor Gleb Ilya Ivan Kirill Maksim Matvei
      Mikhail Nikita Pavel Roman Sergei Timur Vadim Yegor`,
    stems: `Bel Beryoz Bystr Chern Dubr Gol Grom Kalin Klyuch Kras Lebed Listv Metel Moroz Ozer Polyan
      Ryab Sever Sneg Sosn Tikh Vetr Yasen Zar`,
    endings: "akov anov arev atov enkov ikhin ikov ilov intsev nikov ovsky ukhin unov ushkin yagin",
  },
  {
    countries: "Ukraine",
    first: `Andriy Artem Bohdan Danylo Denys Dmytro Ihor Maksym Mykola Nazar Oleh Oleksiy Ostap Pavlo
      Roman Serhiy Taras Vadym Vitaliy Volodymyr Yaroslav Yevhen`,
    stems: `Berez Bil Chern Dibr Doroh Hai Hrab Kalyn Klym Kolos Lev Lis Lyp Moroz Oles Ozer Pol Sokol
      Step Tern Verb Vyshn Yavor Zor`,
    endings: "achuk anets aniuk ashko chenko enko ets ivsky iychuk ovych ovyi uniak ychko yshyn",
  },
  {
    countries: "Denmark, Norway, Sweden",
    first: `Aksel Anders Casper Eirik Elias Emil Filip Frederik Gustav Henrik Isak Jesper Jonas Kasper
      Magnus Mikkel Nils Oskar Rasmus Sander Sindre Viktor`,
    stems:
      "Alm Ask Birke Bjørn Brede Eke Elve Fager Gran Hassel Holm Lyng Myr Nord Rosen Sol Sten Vester",
    endings: "bakk berg by dal gaard heim holt lund mark rud skov stad strand vang vik",
  },
  {
    countries: "Croatia, Serbia, Slovenia",
    first: `Ante Bojan Borna Dario Dejan Domagoj Filip Goran Ivan Josip Lazar Lovro Luka Marin Marko
      Matej Nikola Petar Stefan Tin Vuk`,
    stems: "Bor Brez Drag Dubr Gol Grab Jabl Jas Javor Kos Lip Mil Orl Rad Slav Vid Vran Zor",
    endings: "anac ančić anić arević ašević atović elić enović ešić inac ojević ušić",
  },
  {
    countries: "Poland, Czech Republic, Czech-Republic",
    first: `Adam Daniel Dominik Filip Jakub Jan Kamil Karol Marek Martin Michal Oskar Patrik Robert
      Tomas Viktor`,
    stems: "Bor Brod Dub Grab Jasin Jawor Kalin Kolar Les Lip Malin Olsz Sokol Sosn Topol Wrob",
    endings: "ak anek arski ecki ek icki ik inski niak ovec owicz owski",
  },
];
